import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import type { ReactElement } from 'react';
import { Notice } from '@/ui/Notice';
import { Page } from '../Page';

export function TransferScreen(): ReactElement {
  return (
    <Page title="Transfer">
      <Notice icon={ArrowLeftRight} title="Wi-Fi transfer is not in this version." />
    </Page>
  );
}
