import Files from 'lucide-react-native/icons/files';
import Folder from 'lucide-react-native/icons/folder';
import Images from 'lucide-react-native/icons/images';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '@/ui/Button';
import { Row } from '@/ui/Row';
import { Sheet } from '@/ui/Sheet';
import { importFrom } from '../import/importQueue';

export function ImportButton(): ReactElement {
  const [open, setOpen] = useState(false);
  // iOS presents the picker over this sheet, and would dismiss it with the sheet.
  const close = (): void => setOpen(false);
  return (
    <>
      <Button name="Import" text="Import" icon={Plus} look="primary" onPress={() => setOpen(true)} />
      {open && (
        <Sheet title="Import from" width={400} onClose={close}>
          <View>
            <Row
              name="Files"
              detail="Videos, pictures, PDFs or project archives"
              icon={Files}
              onPress={() => importFrom('files', { onPicked: close })}
            />
            <Row
              name="Folder"
              detail="An image sequence, or a day’s shots"
              icon={Folder}
              onPress={() => importFrom('folder', { onPicked: close })}
            />
            <Row
              name="Photos"
              detail="Videos and stills on this device"
              icon={Images}
              onPress={() => importFrom('photos', { onPicked: close })}
            />
          </View>
        </Sheet>
      )}
    </>
  );
}
