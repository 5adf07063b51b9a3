import { create } from 'zustand';

export const useQuestion = create(() => ({ question: null }));

/** Asks `{title, message, action, danger}` in a dialog, and resolves to whether the user agreed. */
export const confirm = (question) =>
  new Promise((resolve) => {
    function answer(agreed) {
      useQuestion.setState({ question: null });
      resolve(agreed);
    }
    useQuestion.setState({ question: { ...question, answer } });
  });

export const askToDiscard = () =>
  confirm({
    title: 'Discard your changes?',
    message: 'What you typed has not been saved.',
    action: 'Discard',
    danger: true,
  });
