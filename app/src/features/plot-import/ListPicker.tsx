import { type ListFile, listFileShape, mostBytesPerPlotList } from '@notebook/domain/api/plotLists';
import { useMutation } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';

import { ApiError } from '../../api/client';
import { useApi } from '../../api/signedIn';
import { failureText } from '../../errors/failureText';
import { useWords } from '../../i18n/useWords';
import { useServices } from '../../services/services';
import { pageTimeLimitMs } from '../../sync/context';
import { Button } from '../../ui/Button';
import { TextField } from '../../ui/fields/TextField';
import { Notice } from '../../ui/Notice';
import { Screen } from '../../ui/Screen';

type Props = {
  title: string;
  /** Cells as they might be pasted. */
  example: string;
  intro: ReactNode;
  /** Takes the screen's place once a list is read. */
  renderPreview(list: ListFile, onAnother: () => void): ReactNode;
};

/** Has the server read a file or pasted cells. */
export function ListPicker({ title, example, intro, renderPreview }: Props): ReactNode {
  const words = useWords();
  const { t } = words;
  const api = useApi();
  const { documentPicker } = useServices();
  const [pasted, setPasted] = useState('');

  async function pickFile(): Promise<Uint8Array | undefined> {
    // Apps label a CSV with many types, so a filter would grey out good files.
    const file = await documentPicker.pick();
    if (file && file.size > mostBytesPerPlotList) throw new ApiError('too-large', file.name);
    return file?.read();
  }

  const {
    mutate,
    reset,
    isPending,
    variables,
    error,
    data: list,
  } = useMutation({
    async mutationFn(source: 'file' | 'pasted') {
      const bytes = source === 'file' ? await pickFile() : new TextEncoder().encode(pasted);
      const file = bytes && { bytes, mimeType: 'application/octet-stream' };
      return (
        file &&
        api.json(
          { method: 'POST', path: '/plot-lists', file, timeLimitMs: pageTimeLimitMs },
          listFileShape,
        )
      );
    },
  });

  if (list?.sheets.some(({ rows }) => rows.length > 0)) return renderPreview(list, reset);

  const isTooLarge = error instanceof ApiError && error.code === 'too-large';
  const footer = (
    <Button
      kind="main"
      label={t('plotImport.read')}
      disabled={pasted.trim() === ''}
      busy={isPending && variables === 'pasted'}
      onPress={() => mutate('pasted')}
    />
  );

  return (
    <Screen title={title} footer={footer}>
      {error && (
        <Notice
          tone="error"
          text={isTooLarge ? t('plotImport.tooLarge') : failureText(error, words)}
        />
      )}
      {list && <Notice tone="error" text={list.notices.join('\n') || t('plotImport.noRows')} />}
      {intro}
      <Button
        icon="file-table-outline"
        label={t('plotImport.chooseFile')}
        busy={isPending && variables === 'file'}
        onPress={() => mutate('file')}
      />
      <TextField
        multiline
        autoCorrect={false}
        label={t('plotImport.paste')}
        placeholder={example}
        value={pasted}
        onChange={setPasted}
      />
    </Screen>
  );
}
