import { clearBackend } from '@/dev/backend/clearBackend';

import { backendAddress } from '../backend';

beforeEach(() => clearBackend(backendAddress));
