import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Row } from '../../../components/display/Row';
import {
  DeletionRequestSheet,
  type DeletionTarget,
} from './DeletionRequestSheet';

export function DeletionRequestRow(target: DeletionTarget) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Row
        icon={Trash}
        title={t('admin.deletion.file.action')}
        hasChevron={false}
        onPress={() => setIsOpen(true)}
      />
      <DeletionRequestSheet
        target={isOpen ? target : null}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
