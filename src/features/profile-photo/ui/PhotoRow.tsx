import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator} from 'react-native';

import {useCurrentUser} from '../../../entities/user';
import {useTheme} from '../../../shared/theme';
import {ListRow} from '../../../shared/ui';
import {usePhotoActions} from '../hooks/usePhotoActions';
import {PhotoSheet} from './PhotoSheet';

export function PhotoRow(): ReactElement {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const hasPhoto = useCurrentUser().photoId !== null;
  const {choosePhoto, removePhoto, isBusy} = usePhotoActions();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const rowProps = {
    icon: 'camera',
    tone: 'primary',
    title: t('settings.photo.title'),
  } as const;

  return (
    <>
      {isBusy ? (
        <ListRow
          {...rowProps}
          detail={t('settings.photo.saving')}
          trailing={<ActivityIndicator color={colors.primaryText} />}
        />
      ) : (
        <ListRow
          {...rowProps}
          detail={t('settings.photo.detail')}
          value={
            hasPhoto ? t('settings.photo.change') : t('settings.photo.add')
          }
          onPress={hasPhoto ? () => setIsSheetVisible(true) : choosePhoto}
        />
      )}
      <PhotoSheet
        isVisible={isSheetVisible}
        onDismiss={() => setIsSheetVisible(false)}
        onReplace={choosePhoto}
        onRemove={removePhoto}
      />
    </>
  );
}
