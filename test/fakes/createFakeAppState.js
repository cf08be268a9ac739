import { createEmitter } from './createEmitter';

export function createFakeAppState() {
  const { addListener, emit } = createEmitter();
  return { onForeground: addListener, enterForeground: emit };
}
