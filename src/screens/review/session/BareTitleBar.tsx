import { useState, type ReactElement } from 'react';
import { useStore } from 'zustand';
import type { OpenProject } from '@/library/openProject';
import { TitleBar } from '../layout/TitleBar';
import { assetOf } from '../review';
import { MenuChip } from '../versions/VersionChip';
import { VersionMenu } from '../versions/VersionMenu';

/** Where the media will not open, the other versions and shots are still within reach. */
export function BareTitleBar({ project }: { project: OpenProject }): ReactElement {
  const { name, currentAssetId } = useStore(project.state, (state) => state.project);
  const version = useStore(project.state, () => assetOf({ project, assetId: currentAssetId }).name);
  const [open, setOpen] = useState(false);
  return (
    <>
      <TitleBar title={name} afterTitle={<MenuChip name={version} onPress={() => setOpen(true)} />} />
      {open && <VersionMenu project={project} withShots onClose={() => setOpen(false)} />}
    </>
  );
}
