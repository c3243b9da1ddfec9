import {spy} from 'mobx';

/** Resolves with the name of each observer component that renders during `interact`. */
export async function listObserverRenders(interact) {
  const names = [];
  const stopSpying = spy(({type, name}) => {
    if (type === 'reaction' && name.startsWith('observer')) {
      names.push(name.replace('observer', ''));
    }
  });
  await interact();
  stopSpying();
  return names;
}
