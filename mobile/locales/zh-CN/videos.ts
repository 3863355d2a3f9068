import type { Translations } from '../translations';

export const videos: Translations['videos'] = {
  kinds: {
    user: '视频',
    class_record: '课堂实录',
  },
  classRecordings: '课堂实录',
  byAuthor: '{{nickname}} 的视频',
  play: '播放视频',
  playbackFailed: '视频无法播放，请点按重试。',
  upload: '上传视频',
  choose: '选择视频',
  chooseAnother: '重新选择',
  limits: '最长 60 秒，不超过 100 MB',
  tooLarge: '视频不能超过 100 MB。',
  postAs: '发布为',
  caption: '视频说明（选填）',
  captionPlaceholder: '介绍一下这段视频吧',
  submit: '发布视频',
  uploadFailed: '{{reason}} 草稿已保存。',
  moderationNote: '视频通过审核后才会公开，未通过会告知原因。',
  rejectedBecause: '未发布：{{reason}}。',
  empty: '还没有视频。',
  emptyHint: '在商家页面点按“上传视频”即可发布。',
  own: {
    title: '我的视频',
  },
  deleteTitle: '删除这段视频？',
  deleteMessage: '删除后无法恢复。',
  deleteConfirm: '删除视频',
};
