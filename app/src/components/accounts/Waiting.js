import { Button } from '../common/Button';
import { Skeleton } from '../common/States';
import { WelcomeScreen } from '../common/WelcomeScreen';

/**
 * Stands in while a link is checked: `title` until there is an `error`, then `failedTitle` and why.
 * `onRetry` is offered only when trying again can help.
 */
export function Waiting({ title, failedTitle, error, onRetry, onLeave }) {
  if (!error) {
    return (
      <WelcomeScreen title={title}>
        <Skeleton rows={1} height={50} />
      </WelcomeScreen>
    );
  }
  const canRetry = onRetry && error.isPassing;
  return (
    <WelcomeScreen
      title={canRetry ? 'That did not load' : failedTitle}
      subtitle={`${error.message}.`}
    >
      {canRetry && <Button label="Try again" onPress={onRetry} />}
      <Button
        label={canRetry ? 'Not now' : 'Continue'}
        kind={canRetry ? 'plain' : 'primary'}
        onPress={onLeave}
      />
    </WelcomeScreen>
  );
}
