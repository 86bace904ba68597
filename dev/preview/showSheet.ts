import { words } from './words';

type Sheet = { title: string; content?: HTMLElement; action?: { label: string; run(): void } };

/** Stands for a sheet of the phone's system. Resolves when it is closed. */
export function showSheet({ title, content, action }: Sheet): Promise<void> {
  const dialog = document.createElement('dialog');
  const heading = Object.assign(document.createElement('h2'), { textContent: title });
  const buttons = document.createElement('footer');

  buttons.append(createButton(words.close, () => dialog.close()));
  if (action !== undefined) buttons.append(createButton(action.label, action.run));
  dialog.append(heading, content ?? '', buttons);
  document.body.append(dialog);
  dialog.showModal();

  return new Promise((resolve) => {
    dialog.addEventListener('close', () => {
      dialog.remove();
      resolve();
    });
  });
}

function createButton(label: string, onclick: () => void): HTMLButtonElement {
  return Object.assign(document.createElement('button'), { textContent: label, onclick });
}
