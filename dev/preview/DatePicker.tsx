import { format, parse } from 'date-fns';
import { useState } from 'react';

import type { Services } from '../../app/src/services/services';
import { words } from './words';

const inputFormats = { date: 'yyyy-MM-dd', time: 'HH:mm' };

function showModal(dialog: HTMLDialogElement | null): void {
  dialog?.showModal();
}

export const DatePicker: Services['DatePicker'] = ({ mode, value, onPick, onCancel }) => {
  const [text, setText] = useState(format(value, inputFormats[mode]));

  return (
    <dialog ref={showModal} onCancel={onCancel}>
      <form
        onSubmit={(event) => {
          event.preventDefault();
          onPick(parse(text, inputFormats[mode], value));
        }}
      >
        <h2>{words[mode]}</h2>
        <input
          type={mode}
          aria-label={words[mode]}
          required
          value={text}
          onChange={(event) => setText(event.target.value)}
        />
        <footer>
          <button type="button" onClick={onCancel}>
            {words.cancel}
          </button>
          <button type="submit">{words.ok}</button>
        </footer>
      </form>
    </dialog>
  );
};
