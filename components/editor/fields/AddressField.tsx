import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { IconButton, ProgressBar, TextField } from '@/components/ui';
import { spacing } from '@/constants/layout';
import { UnsupportedFileError, useFileUpload } from '@/hooks/editor/useFileUpload';
import { useLocale } from '@/hooks/useLocale';
import { getErrorMessageKey } from '@/lib/errors';
import { UploadCancelledError } from '@/lib/media/mediaStore';

import type { FieldName } from './useItemField';

interface AddressFieldProps {
  name: FieldName;
  /** The position in a list of addresses. */
  index?: number;
  /** The media types that can be uploaded instead of typing an address. */
  uploadTypes?: ('audio/' | 'image/' | 'video/' | 'application/pdf')[];
}

function getUploadErrorKey(error: Error | null) {
  if (error === null || error instanceof UploadCancelledError) return undefined;
  return error instanceof UnsupportedFileError
    ? 'editor.form.unsupportedFile'
    : getErrorMessageKey(error);
}

export function AddressField({ name, index, uploadTypes = [] }: AddressFieldProps) {
  const { t, joinDetails } = useLocale();
  const { field, fieldState } = useController({
    name: index === undefined ? name : `${name}.${index}`,
  });
  const { isUploading, progress, error, startUpload, cancelUpload } = useFileUpload(
    uploadTypes,
    field.onChange,
  );
  const label = t(`editor.fields.${name}`);
  const uploadErrorKey = getUploadErrorKey(error);

  const uploadButton = isUploading ? (
    <IconButton icon="close" label={t('editor.form.cancelUpload')} onPress={cancelUpload} />
  ) : (
    <IconButton
      icon="cloud-upload-outline"
      color="accentForeground"
      label={joinDetails(t('editor.form.upload'), label)}
      onPress={startUpload}
    />
  );

  return (
    <View style={styles.field}>
      <TextField
        label={label}
        value={field.value ?? ''}
        onChangeText={(text) => field.onChange(text.trim())}
        error={fieldState.error?.message ?? (uploadErrorKey && t(uploadErrorKey))}
        placeholder={
          uploadTypes.length > 0 ? t('editor.form.addressOrUpload') : t('editor.form.address')
        }
        editable={!isUploading}
        keyboardType="url"
        autoCapitalize="none"
        autoCorrect={false}
        trailing={uploadTypes.length > 0 && uploadButton}
      />
      {isUploading && <ProgressBar fraction={progress} label={t('editor.form.uploading')} />}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
});
