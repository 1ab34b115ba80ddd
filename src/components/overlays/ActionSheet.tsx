import type { ReactElement } from 'react';

import { Sheet, type SheetProps } from './Sheet';
import { Panel } from '../panels/Panel';
import { Row, type RowProps } from '../panels/Row';

export interface SheetAction extends Pick<
  RowProps,
  'label' | 'description' | 'icon' | 'badge' | 'destructive' | 'disabled'
> {
  onPress: () => unknown;
}

interface ActionSheetProps extends Omit<SheetProps, 'children'> {
  /** Falsy entries are skipped, so an action can be conditional. */
  actions: (SheetAction | false | null | undefined)[];
}

/** Closes itself, then runs the chosen action. */
export function ActionSheet({ actions, ...props }: ActionSheetProps): ReactElement {
  return (
    <Sheet {...props}>
      <Panel>
        {actions.map(
          (action) =>
            action && (
              <Row
                key={action.label}
                {...action}
                onPress={() => {
                  props.onClose();
                  action.onPress();
                }}
              />
            ),
        )}
      </Panel>
    </Sheet>
  );
}
