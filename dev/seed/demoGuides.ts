import type { GuideInput } from '@tandian/contracts';

type DemoEntry = Partial<GuideInput['entries'][number]> & { nameEn: string };
type DemoGuide = Partial<Omit<GuideInput, 'entries'>> & { picture: string; entries: [DemoEntry, ...DemoEntry[]] };

const TRAVEL_AUTHOR = { authorName: 'Han Yiran', authorTitle: 'Six years in Kyoto' };

/** Oldest first. */
export const DEMO_GUIDES: DemoGuide[] = [
  {
    ...TRAVEL_AUTHOR,
    section: 'overseas',
    title: 'Kyoto souvenirs',
    subtitle: 'that you will use',
    picture: '🏺',
    isPublished: false,
    text: 'Skip the station shops. The best things to take home are made a few streets from where they are sold.',
    entries: [
      { nameEn: 'Nishiki Ceramics', note: 'The seconds shelf at the back is half price, and they wrap for flights.' },
    ],
  },
  {
    ...TRAVEL_AUTHOR,
    section: 'overseas',
    title: '京都慢住两晚',
    subtitle: '町屋、庭园和钱汤',
    picture: '🍁',
    text: '京都适合少排行程。住进一间町屋，早上赶在旅行团之前看庭园，傍晚跟着街坊去泡汤，两天就很充实。',
    entries: [
      { nameEn: 'Yurari Machiya Inn', note: '楼梯很陡，带大箱子的话订一楼。' },
      { nameEn: 'Maple Court Garden', note: '开门后的第一个小时几乎没有人。' },
      { nameEn: 'Sakura Bathhouse', note: '自带毛巾，备好零钱，先冲洗再入池。' },
    ],
  },
  {
    ...TRAVEL_AUTHOR,
    section: 'overseas',
    title: 'Kyoto in a day,',
    subtitle: 'meal by meal',
    picture: '⛩',
    text: 'Follow the Kamo River south and you can eat well from breakfast to midnight without taking a bus. Carry some cash, and expect lunch queues to start at half past eleven.',
    entries: [
      { nameEn: 'Kamo River Coffee', note: 'Start with thick toast at the window, before the students arrive.' },
      { nameEn: 'Chikuan Tofu', note: 'The lunch set is the dinner menu in smaller bowls. Ask for the garden side.' },
      { nameEn: 'Moss Tea House', note: 'A quiet hour, two minutes from the busiest slope in the city.' },
      { nameEn: 'Kohaku Ramen', note: 'Buy a ticket from the machine first, then join the line.' },
    ],
  },
  {
    section: 'family',
    title: '大孩子的周末',
    subtitle: '放下手机出门去',
    authorName: '顾小满',
    authorTitle: '中学科学老师',
    picture: '🧗',
    text: '十岁以后，游乐场就哄不住了。这几个地方有一点难度，也有一点成就感，家长可以一起上场。',
    entries: [
      {
        nameEn: 'Boulder Works',
        note: '第一次去先上体验课，鞋可以租，记得剪指甲。',
        activity: { minAge: 8, maxAge: 17, setting: 'indoor' },
      },
      {
        nameEn: 'Rain Garden',
        note: '带上速写本，假山和回廊够画一个下午。',
        activity: { minAge: 6, maxAge: 17, setting: 'outdoor' },
      },
    ],
  },
  {
    section: 'family',
    title: 'Weekends out,',
    subtitle: 'rain or shine',
    authorName: 'Tang Wenxi',
    authorTitle: 'Mother of two',
    picture: '🎠',
    text: 'We took a three-year-old and an eight-year-old to each of these twice. All have clean changing rooms, somewhere to park a pushchair and a lunch that children will eat.',
    entries: [
      {
        nameEn: 'Bubble Town',
        note: 'Toddlers have their own fenced area. Adults need socks too.',
        activity: { minAge: 1, maxAge: 6, setting: 'indoor' },
      },
      {
        nameEn: 'Little Engineers',
        note: 'Book the morning workshop. They take home what they build.',
        activity: { minAge: 5, maxAge: 12, setting: 'indoor' },
      },
      {
        nameEn: 'Firefly Farm',
        note: 'The goats are fed at ten. Bring boots and a change of clothes.',
        activity: { minAge: 2, maxAge: 10, setting: 'outdoor' },
      },
    ],
  },
  {
    section: 'wedding',
    title: 'Three banquet halls,',
    subtitle: 'honestly compared',
    authorName: 'Shen Ruolan',
    authorTitle: 'Wedding planner for 12 years',
    picture: '💐',
    text: 'Count your tables before you fall for a view. The prices here are for a Saturday dinner with ten guests to a table, before drinks.\n\nAsk every venue about the service charge, corkage and the fee for bringing your own florist.',
    entries: [
      {
        nameEn: 'Rose Hall',
        note: 'The safe choice for a large family. Every table can see the stage.',
        venue: {
          tableCapacity: 42,
          tablePrice: 688_800,
          strengths: 'No pillars, and a short walk from the metro',
          weaknesses: 'Two weddings share the lobby on busy dates',
        },
      },
      {
        nameEn: 'Lakeside Garden Banquets',
        note: 'Best in May and October. Have the rain plan written into the contract.',
        venue: {
          tableCapacity: 28,
          tablePrice: 828_800,
          strengths: 'Private lawn ceremony, and free parking',
          weaknesses: 'Small indoor backup, and music ends at nine',
        },
      },
      {
        nameEn: 'Bund Mansion Ballroom',
        note: 'The room needs almost no decoration, which wins back part of the price.',
        venue: {
          tableCapacity: 18,
          tablePrice: 1_288_800,
          strengths: 'The best kitchen of the three, in a 1920s room',
          weaknesses: '15% service charge, and little parking',
        },
      },
    ],
  },
];
