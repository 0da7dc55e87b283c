import { closeSheet, openSheet } from '../../store/sheet';
import { currentTranslator } from '../../store/device';
import Button from './Button';
import Words from './Words';

/** A question with its `answers`, each a Button's props with `run` for what it does. */
const QuestionSheet = ({ title, message, answers }) => (
  <>
    <Words variant="title">{title}</Words>
    {message && <Words muted>{message}</Words>}
    {answers.map(({ run, ...button }) => (
      <Button
        key={button.title}
        {...button}
        onPress={() => {
          closeSheet();
          return run?.();
        }}
      />
    ))}
  </>
);

export const askQuestion = (question) => openSheet(QuestionSheet, question);

/** For `useLeaveGuard`. */
export const askToDiscard = (leave) => {
  const t = currentTranslator();
  askQuestion({
    title: t('common.discardQuestion'),
    answers: [
      { title: t('common.keepEditing') },
      { title: t('common.discard'), kind: 'danger', run: leave },
    ],
  });
};

export default QuestionSheet;
