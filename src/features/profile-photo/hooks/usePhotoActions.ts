import {useMutation} from '@tanstack/react-query';
import type {TFunction} from 'i18next';
import {useTranslation} from 'react-i18next';

import {getErrorCode} from '../../../shared/api';
import {useServices} from '../../../shared/services';
import {describeFailure, useSnackbar} from '../../../shared/ui';
import {
  MAX_PHOTO_MEGABYTES,
  useDeletePhoto,
  useUploadPhoto,
} from '../api/photoMutations';

interface PhotoActions {
  choosePhoto(): void;
  removePhoto(): void;
  /** True from the opening of the picker until the server has answered. */
  isBusy: boolean;
}

/** An error without an API error code is a rejection by the image picker. */
function describePhotoFailure(t: TFunction, error: Error): string {
  switch (getErrorCode(error)) {
    case undefined:
      return t('settings.photo.pickerFailed');
    case 'payload_too_large':
      return t('settings.photo.tooLarge', {megabytes: MAX_PHOTO_MEGABYTES});
    case 'photo_invalid':
      return t('settings.photo.invalid');
    default:
      return t('settings.photo.saveFailed', {
        advice: describeFailure(t, error).message,
      });
  }
}

/** Each action reports its result in a snackbar. */
export function usePhotoActions(): PhotoActions {
  const {t} = useTranslation();
  const {imagePicker} = useServices();
  const showSnackbar = useSnackbar();
  const {mutateAsync: uploadPhoto} = useUploadPhoto();
  const {mutateAsync: deletePhoto} = useDeletePhoto();

  function showFailure(error: Error): void {
    showSnackbar(describePhotoFailure(t, error));
  }

  const choice = useMutation({
    mutationFn: async () => {
      const image = await imagePicker.pickImage();
      if (image) {
        await uploadPhoto(image);
        showSnackbar(t('settings.photo.saved'));
      }
    },
    onError: showFailure,
  });
  const removal = useMutation({
    mutationFn: () => deletePhoto(),
    onSuccess: () => showSnackbar(t('settings.photo.removed')),
    onError: showFailure,
  });

  return {
    choosePhoto: choice.mutate,
    removePhoto: removal.mutate,
    isBusy: choice.isPending || removal.isPending,
  };
}
