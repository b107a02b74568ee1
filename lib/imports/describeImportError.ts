import { CsvFileError } from '@/domain/csv/csvFileError';
import { getErrorMessageKey } from '../errors';
import { i18n } from '../i18n';

/** Translates a `CsvFileError`, or any other error of an import, for display. */
export function describeImportError(error: unknown): string {
  if (error instanceof CsvFileError)
    return i18n.t(`imports.fileErrors.${error.reason}`, { detail: error.detail });
  return i18n.t(getErrorMessageKey(error));
}
