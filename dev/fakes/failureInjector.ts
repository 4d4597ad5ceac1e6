/** `argument` restricts a failure to the calls whose first argument equals it. */
export interface FailureControls<Operation extends string> {
  /** Makes the next matching call reject. */
  failNext(operation: Operation, argument?: string): void;
  /** Makes every matching call reject until `clearFailures`. */
  failAlways(operation: Operation, argument?: string): void;
  clearFailures(): void;
}

interface FailureInjector<Operation extends string> {
  controls: FailureControls<Operation>;
  throwIfInjected(operation: Operation, argument?: string): void;
}

export function createFailureInjector<Operation extends string>(): FailureInjector<Operation> {
  const rules = new Set<{ operation: Operation; argument?: string; isPersistent: boolean }>();

  return {
    controls: {
      failNext(operation, argument) {
        rules.add({ operation, argument, isPersistent: false });
      },
      failAlways(operation, argument) {
        rules.add({ operation, argument, isPersistent: true });
      },
      clearFailures: () => rules.clear(),
    },
    throwIfInjected(operation, argument) {
      const matchingRule = [...rules].find(
        (rule) => rule.operation === operation && (rule.argument ?? argument) === argument,
      );
      if (matchingRule === undefined) {
        return;
      }
      if (!matchingRule.isPersistent) {
        rules.delete(matchingRule);
      }
      throw new Error(`Injected failure in ${operation}(${argument ?? ''})`);
    },
  };
}
