import { createEmitter } from './createEmitter';

export function createFakeAppState() {
  const foregroundEmitter = createEmitter();
  const urlEmitter = createEmitter();
  return {
    onForeground: foregroundEmitter.addListener,
    onOpenUrl: urlEmitter.addListener,

    enterForeground: foregroundEmitter.emit,
    openUrl: urlEmitter.emit,
  };
}
