import { useMutation } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { useState } from 'react';

import { useServices } from '@/contexts/ServicesContext';
import { FILE_EXTENSIONS, MAX_CONTENT_MEDIA_BYTES } from '@/domain/media/contracts';

export const UPLOAD_MUTATION_KEY = ['contentUpload'];

export class UnsupportedFileError extends Error {}

/** Lets an editor pick a file whose media type starts with one of `typePrefixes`, and uploads it. */
export function useFileUpload(typePrefixes: string[], onUploaded: (url: string) => void) {
  const { mediaStore } = useServices();
  const [progress, setProgress] = useState(0);
  const acceptedTypes = Object.keys(FILE_EXTENSIONS).filter((type) =>
    typePrefixes.some((prefix) => type.startsWith(prefix)),
  );

  const {
    mutate,
    variables: uploadId,
    isPending,
    error,
  } = useMutation({
    mutationKey: UPLOAD_MUTATION_KEY,
    mutationFn: async (id: string) => {
      setProgress(0);
      const asset = (await getDocumentAsync({ type: acceptedTypes })).assets?.[0];
      if (!asset) return;

      const { uri, mimeType: contentType = '' } = asset;
      const byteCount = new File(uri).size;
      if (!acceptedTypes.includes(contentType) || byteCount > MAX_CONTENT_MEDIA_BYTES) {
        throw new UnsupportedFileError(
          `Unsupported contentType ${contentType} or byteCount ${byteCount}`,
        );
      }
      const { url } = await mediaStore.upload(
        { id, uri, contentType, byteCount, purpose: 'content' },
        setProgress,
      );
      onUploaded(url);
    },
  });

  return {
    isUploading: isPending,
    progress,
    error,
    startUpload: () => mutate(randomUUID()),
    cancelUpload: () => uploadId && mediaStore.cancel(uploadId),
  };
}
