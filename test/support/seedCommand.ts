// Seeds the backend in a process of its own: the feed parser needs Node's TextDecoder, which the
// screen presets replace.
import { seedBackend } from '../../dev/seed/seedBackend';

void seedBackend(JSON.parse(process.argv[2]));
