import type { ShareCard, ShareCardRow, ShareCardSource } from '@regnal/core/stats';
import { colors, Icon, LogoIcon, RaysBackdrop, Text, type TextProps, Wordmark } from '@regnal/ui';
import { createContext, type Ref, useContext } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type ViewInstance } from 'react-native';

import { i18n } from '../../i18n';
import { formatArtist, formatNumber, formatTitle } from '../../i18n/format';
import { CARD_ASPECT_RATIO } from './card-capture';

/** Every length in this file is for a card of this width, and is multiplied by the scale. */
const BASE_WIDTH = 360;

const ScaleContext = createContext(1);

interface ShareCardViewProps {
  card: ShareCard;
  width: number;
  ref?: Ref<ViewInstance>;
}

/** Has the same proportions at any `width` and any system text size. */
export function ShareCardView({ card, width, ref }: ShareCardViewProps) {
  const { t } = useTranslation('shareCard', { keyPrefix: 'card' });
  const scale = width / BASE_WIDTH;
  const { title, subtitle } = describeSource(card.source);

  return (
    <ScaleContext value={scale}>
      <View
        ref={ref}
        collapsable={false}
        className="overflow-hidden bg-background"
        style={{ width, height: width / CARD_ASPECT_RATIO, padding: 26 * scale }}
      >
        <RaysBackdrop centerY={52 * scale} diameter={460 * scale} />
        <View className="items-center">
          <LogoIcon size={46 * scale} />
          <CardText size={35} variant="title" color="primary" style={{ marginTop: 4 * scale }}>
            {splitAtDigits(title).map((part, index) =>
              index % 2 === 0 ? (
                part
              ) : (
                <CardText key={index} size={35} variant="stat" color="primary" numberOfLines={0}>
                  {part}
                </CardText>
              ),
            )}
          </CardText>
          <CardText size={14} color="accent">
            {subtitle}
          </CardText>
        </View>
        <View className="flex-row" style={{ marginVertical: 14 * scale }}>
          {(['banishedCount', 'pardonedCount'] as const).map((key) => (
            <View key={key} accessible className="flex-1 items-center">
              <CardText size={14} color="mutedForeground">
                {t(key)}
              </CardText>
              <CardText size={28} variant="stat" color="primary">
                {formatNumber(card[key])}
              </CardText>
            </View>
          ))}
        </View>
        <View className="flex-1">
          {card.rows.map((row, index) => (
            <CardRow key={index} row={row} number={index + 1} />
          ))}
          {card.rows.length === 0 && (
            <View className="flex-1 items-center justify-center border-t border-glass">
              <CardText size={16} color="accent">
                {t('noRows')}
              </CardText>
            </View>
          )}
        </View>
        <View className="flex-row items-center justify-between">
          <CardText size={14} color="mutedForeground">
            {card.omittedCount > 0 && t('omittedCount', { count: card.omittedCount })}
          </CardText>
          <Wordmark size={14 * scale} hasIcon={false} />
        </View>
      </View>
    </ScaleContext>
  );
}

/**
 * Returns `text` with its runs of digits at the odd indexes. The heading font's default digits are
 * old-style, and a browser's canvas cannot select the lining ones, so digits use the text font.
 */
function splitAtDigits(text: string): string[] {
  return text.split(/(\d+)/);
}

function describeSource(source: ShareCardSource): { title: string; subtitle: string } {
  const t = i18n.getFixedT(null, 'shareCard', 'card');
  if (source.type === 'sentenceList') {
    return { title: t('sentenceListTitle'), subtitle: t('sentenceListSubtitle') };
  }
  return {
    title: i18n.t('reignNumber', { number: source.number }),
    subtitle:
      source.type === 'finishedReign'
        ? t('finishedSubtitle', { count: source.songCount })
        : t('runningSubtitle', { count: source.songCount, position: source.position }),
  };
}

function CardRow({ row, number }: { row: ShareCardRow; number: number }) {
  const { t } = useTranslation('shareCard', { keyPrefix: 'card' });
  const scale = useContext(ScaleContext);

  return (
    <View
      accessible
      className="flex-row items-center"
      style={{
        height: 40 * scale,
        gap: 12 * scale,
        borderTopWidth: scale,
        borderColor: colors.glass,
      }}
    >
      <Icon
        name={row.isRedacted ? 'lock' : 'x'}
        size={15 * scale}
        color={row.isRedacted ? 'accent' : 'danger'}
      />
      {row.isRedacted ? (
        <CardText size={15}>{t('redactedRow', { number })}</CardText>
      ) : (
        <View className="flex-1">
          <CardText size={14} variant="bodyMedium" className="text-left">
            {formatTitle(row)}
          </CardText>
          <CardText size={11} color="mutedForeground" className="text-left">
            {formatArtist(row)}
          </CardText>
        </View>
      )}
    </View>
  );
}

function CardText({ size, style, ...props }: TextProps & { size: number }) {
  const fontSize = size * useContext(ScaleContext);
  return (
    <Text
      allowFontScaling={false}
      numberOfLines={1}
      style={[{ fontSize, lineHeight: fontSize * 1.25, letterSpacing: 0 }, style]}
      {...props}
    />
  );
}
