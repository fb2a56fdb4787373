import { useStore } from 'zustand';
import type { ModelId } from '@/speech/models/catalogue';
import { modelInUse } from '@/speech/models/modelShelf';
import { useLibrary } from '../LibraryContext';
import { speechServices } from './speechServices';

export function useModelInUse(): ModelId | undefined {
  const library = useLibrary();
  const preferred = useStore(library.settings, ({ speechModel }) => speechModel);
  return useStore(speechServices(library).models.state, (models) => modelInUse(models, preferred));
}
