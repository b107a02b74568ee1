import type { Firestore, Transaction } from 'firebase-admin/firestore';

import { splitIntoChunks } from '@/domain/collections';
import { parseDocuments } from '@/domain/documents';
import { stationSchema, type Station } from '@/domain/radio/schemas';
import { getStreamCheckId, type StreamCheck } from '@/domain/radio/streamChecks';
import { channelSchema, type Channel } from '@/domain/watch/schemas';

import type { ServerContext } from '../serverContext';
import { probeStream } from './probeStream';

const CONCURRENT_PROBE_COUNT = 25;

type Stream = Omit<StreamCheck, 'failure' | 'checkedAt' | 'failingSince'>;

function toStream(
  contentType: Stream['contentType'],
  item: Station | Channel,
  url: string,
): Stream {
  const { id: itemId, name, nameAr, nameEn } = item;
  const id = getStreamCheckId(contentType, itemId);
  return { id, contentType, itemId, name, nameAr, nameEn, url };
}

async function listStreams(firestore: Firestore, transaction: Transaction): Promise<Stream[]> {
  const stations = await transaction.get(firestore.collection('stations'));
  const channels = await transaction.get(
    firestore.collection('channels').where('active', '==', true),
  );
  return [
    ...parseDocuments(stations.docs, stationSchema).map((station) =>
      toStream('stations', station, station.streamUrl),
    ),
    ...parseDocuments(channels.docs, channelSchema).map((channel) =>
      toStream('channels', channel, channel.hlsUrl),
    ),
  ];
}

/** A stream is dead when two probes in a row fail, so that one lost request is not reported. */
async function findDeadStreams(context: ServerContext, streams: Stream[]) {
  const deadStreams: (Stream & Pick<StreamCheck, 'failure'>)[] = [];
  for (const chunk of splitIntoChunks(streams, CONCURRENT_PROBE_COUNT)) {
    await Promise.all(
      chunk.map(async (stream) => {
        const failure =
          (await probeStream(context, stream)) && (await probeStream(context, stream));
        if (failure) deadStreams.push({ ...stream, failure });
      }),
    );
  }
  return deadStreams;
}

/** Leaves one `streamChecks` document for each dead station and each dead active channel. */
export async function checkStreams(context: ServerContext): Promise<void> {
  const { firestore } = context;
  const collection = firestore.collection('streamChecks');
  const streams = await firestore.runTransaction((transaction) =>
    listStreams(firestore, transaction),
  );
  const deadStreams = await findDeadStreams(context, streams);
  const checkedAt = new Date();

  await firestore.runTransaction(async (transaction) => {
    // An editor may have corrected or removed a stream during the probes.
    const currentStreams = await listStreams(firestore, transaction);
    const checks = deadStreams.filter(({ id, url }) =>
      currentStreams.some((stream) => stream.id === id && stream.url === url),
    );

    const { docs: previousChecks } = await transaction.get(collection);
    for (const { id, ref } of previousChecks) {
      if (!checks.some((check) => check.id === id)) transaction.delete(ref);
    }
    for (const check of checks) {
      const previousCheck = previousChecks.find(({ id }) => id === check.id);
      const failingSince = previousCheck?.get('failingSince') ?? checkedAt;
      transaction.set(collection.doc(check.id), { ...check, checkedAt, failingSince });
    }
  });
}
