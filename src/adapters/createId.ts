// Hermes has no `crypto.getRandomValues`; this import installs it for uuid.
import 'react-native-get-random-values';
import {v4 as createUuid} from 'uuid';

export function createId(): string {
  return createUuid();
}
