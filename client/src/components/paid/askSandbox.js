import { currentTranslator } from '../../store/device';
import { useSheet } from '../../store/sheet';
import { askQuestion } from '../common/QuestionSheet';

/** The test store's payment sheet. Gives 'bought', 'failed' or, however it is closed, 'cancelled'. */
export const askSandbox = () =>
  new Promise((resolve) => {
    const t = currentTranslator();
    askQuestion({
      title: t('paid.sandbox.title'),
      message: t('paid.sandbox.message'),
      answers: [
        { title: t('paid.sandbox.confirm'), run: () => resolve('bought') },
        { title: t('paid.sandbox.fail'), kind: 'danger', run: () => resolve('failed') },
        { title: t('common.cancel'), kind: 'secondary' },
      ],
    });
    const stop = useSheet.subscribe(() => {
      stop();
      // An answer closes the sheet just before it runs, and has to come first.
      queueMicrotask(() => resolve('cancelled'));
    });
  });
