import TimelineRow from '../data/TimelineRow';
import Card from '../ui/Card';
import Icon from '../ui/Icon';
import Text from '../ui/Text';

const APPEARANCES = {
  done: { icon: 'checkmark-circle', color: 'success' },
  current: { icon: 'radio-button-on', color: 'primary' },
  failed: { icon: 'close-circle', color: 'error' },
  upcoming: { icon: 'ellipse-outline', color: 'hint' },
};

/** A vertical timeline of `steps`, each `{ title, detail, state }`. `state` is a key of APPEARANCES. */
export default function ProgressSteps({ steps }) {
  return (
    <Card gap={null}>
      {steps.map(({ title, detail, state }, index) => {
        const { icon, color } = APPEARANCES[state];
        return (
          <TimelineRow
            key={title}
            marker={<Icon name={icon} size={24} color={color} />}
            isDone={state === 'done'}
            isLast={index === steps.length - 1}
          >
            <Text
              variant={state === 'current' ? 'subtitle' : 'bodyLarge'}
              color={state === 'upcoming' ? 'hint' : 'text'}
            >
              {title}
            </Text>
            {Boolean(detail) && (
              <Text variant="caption" weight="medium" color={color}>
                {detail}
              </Text>
            )}
          </TimelineRow>
        );
      })}
    </Card>
  );
}
