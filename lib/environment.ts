import * as z from 'zod';

const environmentSchema = z.object({
  EXPO_PUBLIC_FIREBASE_API_KEY: z.string().min(1),
  EXPO_PUBLIC_FIREBASE_PROJECT_ID: z.string().min(1),
  EXPO_PUBLIC_FIREBASE_APP_ID: z.string().min(1),
  EXPO_PUBLIC_BASE_URL: z.url({ protocol: /^https$/ }),
  EXPO_PUBLIC_PUBLISHER_EMAIL: z.email(),
});

type Variables = Record<keyof z.infer<typeof environmentSchema>, string | undefined>;

export function parseEnvironment(variables: Variables) {
  const { data, error } = environmentSchema.safeParse(variables);
  if (error) throw new Error(`Invalid environment; see .env.example.\n${z.prettifyError(error)}`);

  return {
    firebaseOptions: {
      apiKey: data.EXPO_PUBLIC_FIREBASE_API_KEY,
      projectId: data.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
      appId: data.EXPO_PUBLIC_FIREBASE_APP_ID,
    },
    publicBaseUrl: data.EXPO_PUBLIC_BASE_URL.replace(/\/$/, ''),
    publisherEmail: data.EXPO_PUBLIC_PUBLISHER_EMAIL,
  };
}
