import { useUrlParams } from './use-url-params';

/** Keeps a page's open dialog, and the id of the record that it acts on, in the URL. */
export function useUrlDialog<Name extends string>() {
  const [params, updateParams] = useUrlParams();
  return {
    // Callers only compare the name, so an unknown one opens nothing.
    dialogName: params.get('dialog') as Name | null,
    recordId: params.get('id'),
    openDialog: (dialog: Name, id: string | null = null) =>
      updateParams({ dialog, id }),
    closeDialog: () => updateParams({ dialog: null, id: null }),
  };
}
