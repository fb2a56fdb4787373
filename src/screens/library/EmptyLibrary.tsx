import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Files from 'lucide-react-native/icons/files';
import Film from 'lucide-react-native/icons/film';
import Folder from 'lucide-react-native/icons/folder';
import Images from 'lucide-react-native/icons/images';
import type { ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { picker } from '@/platform/picker/picker';
import { Button } from '@/ui/Button';
import { Notice } from '@/ui/Notice';
import { Text } from '@/ui/Text';
import { colors, radius, space, useShort } from '@/ui/theme';
import { Touchable } from '@/ui/Touchable';
import poster from '../../../assets/sample/poster.jpg';
import { importFrom } from '../import/importQueue';
import { Page } from '../Page';
import { useAppNavigation } from '../routes';
import type { Sample } from './useSample';

function SampleOffer({ making, open }: Sample): ReactElement {
  return (
    <Touchable name="Open the sample" disabled={making} style={styles.offer} activeStyle={styles.active} onPress={open}>
      <Image source={poster} alt="" style={styles.poster} />
      <View style={styles.words}>
        <Text variant="strong">{making ? 'Opening the sample…' : 'Open the sample'}</Text>
        <Text variant="caption" tone="secondary">
          A short shot with pins, an arc and two versions.
        </Text>
      </View>
    </Touchable>
  );
}

export function EmptyLibrary({ sample }: { sample: Sample }): ReactElement {
  const navigation = useAppNavigation();
  const short = useShort();
  const invitation = picker.watchDrops ? 'Choose or drop' : 'Choose';
  return (
    <Page title="Library">
      <Notice
        icon={Film}
        title="Import media to start"
        text={`${invitation} videos, an image sequence or a PDF. Your media and notes stay on this device.`}
      >
        <View style={[styles.choices, short && styles.tight]}>
          <View style={styles.sources}>
            <Button
              name="Files"
              text="Files"
              icon={Files}
              look="primary"
              style={styles.source}
              onPress={() => importFrom('files')}
            />
            <Button
              name="Folder"
              text="Folder"
              icon={Folder}
              look="filled"
              style={styles.source}
              onPress={() => importFrom('folder')}
            />
            <Button
              name="Photos"
              text="Photos"
              icon={Images}
              look="filled"
              style={styles.source}
              onPress={() => importFrom('photos')}
            />
            <Button
              name="Transfer"
              text="Transfer"
              icon={ArrowLeftRight}
              look="filled"
              style={styles.source}
              onPress={() => navigation.navigate('Tabs', { screen: 'Transfer' })}
            />
          </View>
          <SampleOffer {...sample} />
        </View>
      </Notice>
    </Page>
  );
}

const styles = StyleSheet.create({
  choices: { flexShrink: 1, maxWidth: 480, gap: space.xl },
  tight: { gap: space.m },
  sources: { flexDirection: 'row', flexWrap: 'wrap', gap: space.s },
  // Four in a row, or two by two on a phone.
  source: { flexGrow: 1, minWidth: 112 },
  offer: {
    flexDirection: 'row',
    alignItems: 'center',
    overflow: 'hidden',
    borderRadius: radius.card,
    backgroundColor: colors.card,
  },
  active: { backgroundColor: colors.raised },
  poster: { width: 128, height: 72 },
  words: { flex: 1, gap: 2, paddingHorizontal: space.m },
});
