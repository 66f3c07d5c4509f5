import { convert, pinyin } from 'pinyin-pro';

import { type Character, wordSet } from './words';

// Everyday words that end in a neutral tone on the mainland, and that pinyin-pro gives in full.
const NEUTRAL_ON_MAINLAND = wordSet(`
  朋友 先生 学生 姑娘 媳妇 老婆 护士 和尚 媒人 上司 伙计 名字 事情 时候 关系 消息 情形
  态度 脾气 运气 福气 客气 和气 麻烦 清楚 明白 舒服 热闹 厉害 老实 马虎 机灵 规矩 主意 心思 交情
  记性 笑话 功夫 工夫 岁数 早上 晚上 乡下 月亮 眼睛 眉毛 下巴 脑袋 屁股 指甲 窗户 玻璃 抽屉 帐篷
  扁担 棺材 嫁妆 戒指 包袱 招牌 点心 芝麻 甘蔗 粮食 棉花 苍蝇 告诉 商量 打扮 打听 打发 收拾 招呼
  欺负 吩咐 嘱咐 对付 耽误 在乎 冤枉 啰嗦 部分 头发 答应 用处 行当
`);

// Taiwan keeps the neutral tone for particles, suffixes, doubled words (媽媽) and a few more.
const PARTICLES_AND_SUFFIXES = '的地得了着著么幺们个子儿头吗嘛吧呢啊呀啦喽呗';
const NEUTRAL_IN_TAIWAN = wordSet('东西 意思 暖和 耳朵 尾巴 哑巴 结巴 萝卜 钥匙 衣裳 疙瘩');

const withoutTone = (syllable: string) => convert(syllable, { format: 'toneNone' });
const isNeutral = (syllable: string) => /^[a-zü]+$/.test(syllable);

export function withMainlandNeutralTones(characters: readonly Character[]): Character[] {
  return characters.map((character, index) => {
    const { simplified, syllable } = character;
    const previous = characters[index - 1]?.simplified ?? '';
    return syllable && NEUTRAL_ON_MAINLAND.has(previous + simplified)
      ? { ...character, syllable: withoutTone(syllable) }
      : character;
  });
}

export function withTaiwanNeutralTones(characters: readonly Character[]): Character[] {
  return characters.map((character, index) => {
    const { simplified, syllable } = character;
    if (!syllable || !isNeutral(syllable)) return character;

    const previous = characters[index - 1]?.simplified ?? '';
    const staysNeutral =
      PARTICLES_AND_SUFFIXES.includes(simplified) ||
      previous === simplified ||
      NEUTRAL_IN_TAIWAN.has(previous + simplified);
    return staysNeutral
      ? character
      : { ...character, syllable: withFullTone(simplified, syllable) };
  });
}

function withFullTone(hanzi: string, neutral: string): string {
  const readings = pinyin(hanzi, { multiple: true, type: 'array' });
  return readings.find((full) => full !== neutral && withoutTone(full) === neutral) ?? neutral;
}
