import { useIsFocused } from '@react-navigation/native';
import { useEffect, type ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { space } from '@/ui/theme';
import { KeepAwake } from '../KeepAwake';
import { useLibrary } from '../LibraryContext';
import { Page, column } from '../Page';
import { JobList } from './JobList';
import { OfferList } from './OfferList';
import { SessionCard } from './SessionCard';
import { transferOf } from './transferOf';

const NETWORK_CHECK_MS = 3000;

export function TransferScreen(): ReactElement {
  const transfer = transferOf(useLibrary());
  const listening = useStore(transfer.session, ({ phase }) => phase === 'listening');
  const watching = useIsFocused() || listening;

  useEffect(() => {
    if (!watching) return;
    void transfer.checkNetwork();
    const timer = setInterval(() => transfer.checkNetwork(), NETWORK_CHECK_MS);
    return () => clearInterval(timer);
  }, [transfer, watching]);

  return (
    <Page reading title="Transfer">
      {listening && <KeepAwake />}
      <ScrollView contentContainerStyle={styles.content}>
        <SessionCard transfer={transfer} />
        <OfferList />
        <JobList transfer={transfer} />
      </ScrollView>
    </Page>
  );
}

const styles = StyleSheet.create({ content: { ...column, gap: space.m, paddingBottom: space.xl } });
