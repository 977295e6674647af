import { Fragment, type ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { t } from '@/src/i18n/i18n';
import type { EntryNode, ObjectNode, ValueNode } from '@/src/python/trace/valueNodes';
import { mergeClasses } from '@/src/theme/mergeClasses';

import { DiagramText } from './DiagramText';
import { estimateTextWidth, TYPE_LABEL_GAP } from './metrics';
import { formatEntryLabel, hasItems, isEmptyContainer } from './objectNodes';
import { useTextScale } from './textScale';
import { LinkLabel, TypeLabel } from './TypeLabel';
import { WrappingRow } from './WrappingRow';

/** A longer label does not widen the column of the others. */
const MAX_ALIGNED_LABEL_WIDTH = 104;

const CHANGED_CLASS = 'border-streak-graphic';

interface ValueBoxProps {
  node: ValueNode;
  /** True for an item or attribute of another object. */
  isNested?: boolean;
  isChanged?: boolean;
}

export function ValueBox({ node, isNested = false, isChanged = false }: ValueBoxProps): ReactNode {
  if (node.type === 'object') {
    return (
      <View
        className={mergeClasses(
          'max-w-full shrink gap-1 rounded-[14px] border-2 bg-primary-soft p-1.5',
          isNested ? 'border-primary-graphic/30' : 'border-primary-soft',
          (isChanged || node.isChanged) && CHANGED_CLASS,
        )}
      >
        <ObjectContents node={node} />
      </View>
    );
  }
  return (
    <WrappingRow
      columnGap={TYPE_LABEL_GAP}
      className={mergeClasses(
        'min-w-8 max-w-full shrink border-2 py-1',
        isNested
          ? 'justify-center rounded-[10px] border-surface bg-surface px-1.5'
          : 'rounded-xl border-primary-soft bg-primary-soft px-2',
        isChanged && CHANGED_CLASS,
      )}
    >
      {node.type === 'link' && <LinkLabel {...node} />}
      {node.type === 'scalar' && !isNested && node.typeName !== 'NoneType' && (
        <TypeLabel typeName={node.typeName} />
      )}
      {node.type === 'scalar' && <DiagramText>{node.text}</DiagramText>}
    </WrappingRow>
  );
}

function Item({ entry }: { entry: EntryNode }): ReactNode {
  const isObject = entry.value.type === 'object';
  return (
    <View
      className={mergeClasses(
        'max-w-full items-center',
        isObject ? 'flex-row gap-1' : 'flex-col-reverse',
      )}
    >
      {entry.label !== undefined && (
        <DiagramText color="textMuted" fontSize={12} style={{ flexShrink: 0 }}>
          {entry.label}
        </DiagramText>
      )}
      <ValueBox node={entry.value} isNested isChanged={entry.isChanged} />
    </View>
  );
}

function Field({ entry, labelWidth }: { entry: EntryNode; labelWidth: number }): ReactNode {
  const { key, value, isChanged } = entry;
  return (
    <WrappingRow columnGap={6} className="gap-y-0.5 pl-0.5">
      {key && key.type !== 'scalar' && <ValueBox node={key} isNested />}
      <DiagramText
        font={key ? 'mono' : 'monoBold'}
        color={key ? 'text' : 'info'}
        style={{ minWidth: labelWidth }}
      >
        {formatEntryLabel(entry)}
      </DiagramText>
      <ValueBox node={value} isNested isChanged={isChanged} />
    </WrappingRow>
  );
}

function Entries({ node }: { node: ObjectNode }): ReactNode {
  const { entries, omission } = node;
  const textScale = useTextScale();
  const labelWidths = entries.map((entry) => estimateTextWidth(formatEntryLabel(entry), textScale));
  const labelWidth = Math.max(
    0,
    ...labelWidths.filter((width) => width <= MAX_ALIGNED_LABEL_WIDTH),
  );
  const children = entries.map((entry, index) => (
    <Fragment key={index}>
      {hasItems(node) ? <Item entry={entry} /> : <Field entry={entry} labelWidth={labelWidth} />}
      {index + 1 === omission?.index && (
        <Text variant="caption" className="px-1 py-1.5">
          {`… ${t('trace.memory.omittedEntries', { count: omission.count })}`}
        </Text>
      )}
    </Fragment>
  ));
  return hasItems(node) ? (
    <WrappingRow columnGap={4} className="items-start gap-y-1">
      {children}
    </WrappingRow>
  ) : (
    <View className="gap-1">{children}</View>
  );
}

function ObjectContents({ node }: { node: ObjectNode }): ReactNode {
  const { text, state, lineNumber = 0, entries, methodNames } = node;
  return (
    <>
      <WrappingRow columnGap={TYPE_LABEL_GAP} className="px-0.5">
        <TypeLabel typeName={node.typeName} id={node.id} />
        {text ? <DiagramText>{text}</DiagramText> : null}
        {isEmptyContainer(node) && <Text variant="caption">{t('trace.memory.empty')}</Text>}
      </WrappingRow>
      {state && (
        <Text variant="caption" className="px-0.5">
          {t(`trace.memory.state.${state}`, { lineNumber })}
        </Text>
      )}
      {entries.length > 0 && <Entries node={node} />}
      {methodNames && (
        <DiagramText color="textMuted" className="px-0.5">
          {methodNames.join(' ')}
        </DiagramText>
      )}
    </>
  );
}
