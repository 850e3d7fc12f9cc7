import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {useCurrentUser, UserAvatar} from '../../../entities/user';
import {spacing} from '../../../shared/theme';
import {BottomSheet, ListGroup, ListRow} from '../../../shared/ui';

interface PhotoSheetProps {
  isVisible: boolean;
  onDismiss: () => void;
  onReplace: () => void;
  onRemove: () => void;
}

export function PhotoSheet({
  isVisible,
  onDismiss,
  onReplace,
  onRemove,
}: PhotoSheetProps): ReactElement {
  const {t} = useTranslation();
  const {id, displayName, photoId} = useCurrentUser();

  function runAction(action: () => void): void {
    onDismiss();
    action();
  }

  return (
    <BottomSheet
      isVisible={isVisible}
      onDismiss={onDismiss}
      title={t('settings.photo.sheetTitle')}
      gutter="narrow">
      <UserAvatar
        userId={id}
        displayName={displayName}
        photoId={photoId}
        size={128}
        style={styles.preview}
      />
      <ListGroup isPlain>
        <ListRow
          icon="image"
          tone="primary"
          title={t('settings.photo.replace')}
          onPress={() => runAction(onReplace)}
        />
        <ListRow
          icon="trash-can"
          tone="danger"
          title={t('settings.photo.remove')}
          hasChevron={false}
          onPress={() => runAction(onRemove)}
        />
      </ListGroup>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  preview: {alignSelf: 'center', marginVertical: spacing.md},
});
