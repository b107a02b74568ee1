import * as z from 'zod';

import { hymnEntrySchema, type HymnEntry } from '@/domain/hymns/catalogue';
import { deleteIfExists, getDocumentFile } from '../media/documentFiles';
import type { StoreDefinition } from '../storage/deviceStorage';
import { decodeValue, encodeValue } from '../storage/envelope';
import { hymnDetailSchema, type HymnDetail } from './hymnDetail';

/** Lists the saved hymns. Their texts are files, because they can exceed AsyncStorage's limits. */
export const SAVED_HYMNS_STORE: StoreDefinition<HymnEntry[]> = {
  name: 'savedHymns',
  schema: z.array(hymnEntrySchema),
  initialState: [],
};

function getHymnFile(hymnId: string) {
  return getDocumentFile(`hymns/${hymnId}.json`);
}

/** Returns `undefined` when the file is missing or corrupt. */
export function readHymnFile(hymnId: string): HymnDetail | undefined {
  try {
    return decodeValue(getHymnFile(hymnId).textSync(), hymnDetailSchema);
  } catch {
    return undefined;
  }
}

/** Returns false when the file cannot be written, in which case an earlier copy is kept. */
export function writeHymnFile(detail: HymnDetail): boolean {
  try {
    const temporaryFile = getDocumentFile('hymns/hymn.tmp');
    temporaryFile.create({ intermediates: true, overwrite: true });
    temporaryFile.write(encodeValue(detail));
    temporaryFile.moveSync(getHymnFile(detail.hymn.id), { overwrite: true });
    return true;
  } catch {
    return false;
  }
}

export function deleteHymnFile(hymnId: string): void {
  deleteIfExists(getHymnFile(hymnId));
}
