import * as z from 'zod';

import { createFunctions } from './createFunctions';
import { createHttpClient } from './http/httpClient';
import { createS3MediaStorage } from './media/s3MediaStorage';
import type { Dependencies } from './serverContext';

const SECRET_NAMES = ['SMTP_URL', 'S3_SECRET_ACCESS_KEY'];

const httpsUrlSchema = z.url({ protocol: /^https$/ });

const environmentSchema = z.object({
  PUBLIC_BASE_URL: httpsUrlSchema,
  PUBLISHER_EMAIL: z.email(),
  SENDER_EMAIL: z.email(),
  SMTP_URL: z.url({ protocol: /^smtps?$/ }),
  S3_ENDPOINT: httpsUrlSchema,
  S3_REGION: z.string().min(1),
  S3_BUCKET: z.string().min(1),
  S3_ACCESS_KEY_ID: z.string().min(1),
  S3_SECRET_ACCESS_KEY: z.string().min(1),
});

function createProductionDependencies(): Dependencies {
  const environment = environmentSchema.parse(process.env);
  return {
    mediaStorage: createS3MediaStorage({
      endpoint: environment.S3_ENDPOINT,
      region: environment.S3_REGION,
      bucket: environment.S3_BUCKET,
      accessKeyId: environment.S3_ACCESS_KEY_ID,
      secretAccessKey: environment.S3_SECRET_ACCESS_KEY,
    }),
    httpClient: createHttpClient({ allowedPrivateAddresses: [] }),
    acceptedMediaOrigins: [],
    publicBaseUrl: environment.PUBLIC_BASE_URL.replace(/\/$/, ''),
    mail: {
      smtpUrl: environment.SMTP_URL,
      senderAddress: environment.SENDER_EMAIL,
      publisherAddress: environment.PUBLISHER_EMAIL,
    },
  };
}

module.exports = createFunctions(createProductionDependencies, SECRET_NAMES);
