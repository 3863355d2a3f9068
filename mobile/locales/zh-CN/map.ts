import type { Translations } from '../translations';

export const map: Translations['map'] = {
  attribution: '© OpenStreetMap 贡献者',
  yourPosition: '我的位置',
  locate: '定位到我的位置',
  noPosition: '无法获取位置，请在系统设置中检查定位权限。',
  offline: '当前离线，联网后地图将自动更新。',
  pinHint: '拖动地图，将图钉对准目标位置。',
  open: '查看地图',
  copyAddress: '复制地址',
};
