import { ColumnGuide } from './ColumnGuide';
import { FileDropArea } from './FileDropArea';
import { ImportResultView } from './ImportResultView';
import { ImportReview } from './ImportReview';
import { useImport } from './use-import';

export function ImportPage() {
  const state = useImport();
  if (state.result) {
    return (
      <ImportResultView result={state.result} onRestart={state.clearImport} />
    );
  }
  if (state.fileName) {
    return <ImportReview state={state} />;
  }
  return (
    <>
      <FileDropArea onChoose={state.chooseFile} />
      <ColumnGuide />
    </>
  );
}
