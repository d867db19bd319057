const ASSEMBLY = 'جمعية|عمومية|جمعيتين عامة|عمومية|';

export const ASSEMBLY_PHRASES = {
  ordinary: [`${ASSEMBLY} عادية`, 'AGM|OGM', 'ordinary|annual general| assembly|meeting'],
  extraordinary: [`${ASSEMBLY} غير عادية`, 'EGM', 'extraordinary|extra-ordinary general| assembly|meeting'],
  bothAssemblies: [
    `${ASSEMBLY} عادية وغير|والغير|و-غير عادية`,
    `${ASSEMBLY} غير عادية والعادية|و-العادية`,
    'ordinary and| extraordinary general| assembly|assemblies|meeting|meetings',
  ],
  assembly: ['جمعية عامة|عمومية|', 'عمومية', 'general|shareholders assembly|meeting', 'assembly'],
  call: [
    'دعوة|دعوتي|تدعو|يدعو|ستنعقد|تنعقد|يعقد|للانعقاد',
    'المقرر|المزمع|سيتم انعقاد|عقد',
    'invitation|invite|invites|inviting|call|calls|called|convene|convenes|scheduled',
    'to|will be held',
  ],
  noQuorum: [
    'عدم اكتمال النصاب',
    'لم يكتمل النصاب|نصاب',
    'lack of a|the| legal| quorum',
    'not reach the| legal| quorum',
  ],
  secondMeeting: ['اجتماع|انعقاد|دعوة ثان|ثاني|ثانية', 'second|2nd meeting|call'],
};
