import { closeSheet, openSheet } from '../../store/sheet';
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

export default QuestionSheet;
