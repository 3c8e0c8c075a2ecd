import {useMutation} from '@tanstack/react-query';
import {useEffect, useRef, useState} from 'react';

import {useApiClient} from '@/api/apiClient';
import {getErrorMessage} from '@/api/errors';
import {uploadPhoto} from '@/api/uploadPhoto';
import {type PickedPhoto, useDevice} from '@/device';
import {useToast} from '@/hooks/useToast';

import type {EventFormValues} from './formValues';

const MAX_PHOTO_BYTES = 25 * 1024 ** 2;

/** Uploads a photo as soon as it is picked, and reports each state of it to `onChange`. */
export function usePhotoUpload(onChange: (photo: EventFormValues['photo']) => void) {
  const client = useApiClient();
  const {photoPicker, accessibility} = useDevice();
  const showToast = useToast();
  const [progress, setProgress] = useState(0);
  const abortController = useRef<AbortController>(null);
  const upload = useMutation({
    mutationFn: (photo: PickedPhoto) => {
      abortController.current = new AbortController();
      const {signal} = abortController.current;
      return uploadPhoto(client, photo, {signal, onProgress: setProgress});
    },
  });
  useEffect(() => () => abortController.current?.abort(), []);

  function startUpload(photo: PickedPhoto) {
    setProgress(0);
    onChange({id: null, uri: photo.uri});
    upload.mutate(photo, {
      onSuccess: ({id}) => {
        onChange({id, uri: photo.uri});
        accessibility.announce('Photo added');
      },
    });
  }

  async function pickPhoto() {
    try {
      const photo = await photoPicker.pickPhoto();
      if (photo && (photo.sizeBytes ?? 0) > MAX_PHOTO_BYTES) {
        showToast('That photo is too large. The limit is 25 MB.');
      } else if (photo) {
        startUpload(photo);
      }
    } catch {
      showToast('We couldn’t open that photo. Choose another.');
    }
  }

  function removePhoto() {
    upload.reset();
    abortController.current?.abort();
    onChange(null);
  }

  return {
    pickPhoto,
    removePhoto,
    retryUpload: () => upload.variables && startUpload(upload.variables),
    /** Null unless an upload is running. */
    percent: upload.isPending ? Math.round(progress * 100) : null,
    errorMessage: upload.isError ? getErrorMessage(upload.error) : null,
  };
}
