import { useState } from 'react';
import { Keyboard } from 'react-native';
import { useStore } from 'react-redux';

import type { ProviderError } from '@/api/ProviderError';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useAppDispatch } from '@/hooks/useStore';
import type { RootState } from '@/slices/rootReducer';
import { linkSite } from '@/workflows/links/linkSite';
import { selectReplacesHistory } from '@/workflows/links/storedPlant';

import type { LinkForm } from './useLinkForm';
import { getLinkInput } from './useLinkForm';

interface ConnectionTestOptions {
  siteId: string;
  form: LinkForm;
  onLinked: () => void;
  onError: (error: ProviderError) => void;
}

/** A test that would replace another plant's history waits for `confirmTest`. */
export function useConnectionTest({
  siteId,
  form,
  onLinked,
  onError,
}: ConnectionTestOptions) {
  const dispatch = useAppDispatch();
  const store = useStore<RootState>();
  const [needsConfirmation, setNeedsConfirmation] = useState(false);

  const request = useAsyncAction(async () => {
    setNeedsConfirmation(false);
    await dispatch(linkSite({ siteId, ...getLinkInput(form.getValues()) }));
    onLinked();
  }, onError);

  const submitForm = form.handleSubmit(values => {
    Keyboard.dismiss();
    const plant = { siteId, ...getLinkInput(values) };
    if (selectReplacesHistory(store.getState(), plant))
      setNeedsConfirmation(true);
    else request.start();
  });

  return {
    isPending: request.isPending,
    needsConfirmation,
    startTest: () => void submitForm(),
    confirmTest: request.start,
    cancelTest: () => setNeedsConfirmation(false),
  };
}
