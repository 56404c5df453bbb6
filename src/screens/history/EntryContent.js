import React, {useState} from 'react';
import {StyleSheet} from 'react-native';
import Button from '../../components/Button';
import Card from '../../components/Card';
import Highlighted from '../../components/Highlighted';
import Label from '../../components/Label';
import {hasText} from '../../rules/Events';
import {
  hasHit,
  highlight,
  searchMatcher,
  startNearHit,
} from '../../rules/Highlights';
import {sumOf} from '../../rules/Lists';
import {bodyOf} from '../../wording/Entries';

// Roughly what fits above the fold, counting a block as a line at least.
const [LINE, FOLD] = [40, 400];

const blocksOf = entry =>
  [
    ...bodyOf(entry).map(text => ({text})),
    ...entry.messages.flatMap(({sender, text}) => [
      {text: sender, kind: 'label', color: 'primary', style: styles.sender},
      {text},
    ]),
    {text: entry.subText, kind: 'detail', color: 'muted'},
    ...entry.earlierTexts
      .map(text => ({text: `Earlier: ${text}`, kind: 'detail', color: 'muted'}))
      .reverse(),
  ].filter(block => block.text);

// The blocks from the first hit on, if that would be out of sight.
const fromHit = blocks => {
  const at = blocks.findIndex(block => hasHit(block.parts));
  if (at === -1) {
    return null;
  }
  const {parts} = blocks[at];
  const lead = sumOf(blocks.slice(0, at), block => LINE + block.text.length);
  return lead + (parts[0].isHit ? 0 : parts[0].text.length) > FOLD
    ? [
        {...blocks[at], parts: startNearHit(parts, 2 * LINE)},
        ...blocks.slice(at + 1),
      ]
    : null;
};

/** All of an entry's text. A long one that a search found starts at its hit. */
const EntryContent = ({entry, search}) => {
  const [isWhole, setIsWhole] = useState(false);
  const matcher = searchMatcher(search);
  const blocks = blocksOf(entry).map(block => ({
    ...block,
    parts: highlight(block.text, matcher),
  }));
  const shortened = !isWhole && fromHit(blocks);
  return (
    <Card>
      <Highlighted
        selectable
        kind="headline"
        parts={highlight(entry.title ?? '', matcher)}
      />
      {shortened && (
        <Button
          icon="expand-less"
          label="Show from the start"
          onPress={() => setIsWhole(true)}
        />
      )}
      {(shortened || blocks).map(({text, ...block}, i) => (
        <Highlighted key={i} selectable {...block} />
      ))}
      {!hasText(entry) && (
        <Label color="muted">
          Feltbell found no text in it to save. It was hidden because it is
          always blocked.
        </Label>
      )}
    </Card>
  );
};

const styles = StyleSheet.create({sender: {marginBottom: -12}});

export default React.memo(EntryContent);
