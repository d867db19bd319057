const WORDS = `
  يا جماعة رجالة شباب جدعان اخوان اخوانا اخواني اساتذة استاذ دكتور باشا بشمهندس هندسة معلم ريس كبير غالي حبايب ناس جروب
  سلام عليكم ورحمة بركاته صباح مساء خير فل الله والله لله الحمد الحمدلله يارب رب ربنا اللهم ماشاء انشاء مبروك مبارك شكرا ياريت
  عاجل هام مهم حصري خبر اخبار منقول تنبيه تذكير معلومة مصدر مصادر موثوق مؤكد رسمي رسميا اكيد مفاجأة بشرى قنبلة تحديث للعلم
  سمعت سمعنا سامع قريت قرأت شفت شوفت شفتوا شوفتوا عرفت بيقولوا بيقولو بيقول بيقولك بتقول يقول يقال قال قالت قالوا قالي قاللي كلام
  صاحبي سمسار حد يعرف عارف يأكد يفيدنا يفيدني يقولي رأيكم رايك سؤال استفسار تفاصيل موضوع حكاية بخصوص بشأن ممكن محتاج
  انا احنا انت انتوا هم هما ده دا دي دى دول هذا هذه اللي للي الي كده كدا بقى بقا يعني طيب طب اهو اهي اه ايوه بس كمان برضه برضو
  او ام لكن عشان علشان لان ان انه انها انهم لو لما مع عند عنده عندها عندي عندكم معاه معاها معايا معاك ليها ليه لينا لنا ف ال كل لكل
  فعلا بجد حقيقي صح صحيح جدا اوي قوي خالص جامد جامدة حلو حلوة كويس كويسة نار فرصة اخيرا لسه لسة دلوقتي حالا الآن حاليا تقريبا
  كان كانت يكون هيكون هيبقى بقت عمل عملت عملوا عامل عاملة هتعمل هيعمل هيعملوا بتعمل تعمل فيه فيها عليه عليها منها
  اعلن اعلنت اعلنوا تعلن يعلن معلنة اعلان افصاح بيان قرر قررت قرار حقق حققت تحقق يحقق محققة سجل سجلت تسجل يسجل
  بلغ بلغت تبلغ وصل وصلت جاب جابت جايبة طلع طلعت ظهرت صدرت جه جالها جاله جايلها جايله جاي جاية مقدم متقدم قدم قدمت تقدم خدت اخدت خد
  الحق الحقوا الحقو ادخل ادخلوا امسك امسكوا استعدوا ركزوا خلي خلوا بالك بالكم يلا متبيعش متبيعوش متفوتش متنسوش
  جديد جديدة مصر شاشة جلسة سوق سعر اجمالي صافي نقدي نقدية كاش مساهمين موعد ميعاد معاد فترة خلال سنة عام السنادي مالي مالية اعمال
  مجلس ادارة هيئة رقابة لجنة اول اولى ضريبة ضرائب قابضة مجموعة هههه ههههه
  guys folks bro everyone anyone hi hello hey please pls thanks fyi btw breaking urgent news update alert confirmed confirm official officially
  i we you they this these there my our me just now really true right so but or if about again also too very big huge wow congrats new
  heard hear saw read know says said say apparently source sources did does do had got get gets getting going doing made makes make
  announce announces announced announcement declares declared reports reported posts posted released out hit hits reached reaches came coming
  محفظة حساب حاملي حامل حملة ملاك فاهم متابع مستني منتظر تقديم إشارة طبقا وفقا حسب شكل شكلها تمام طبعا اصلا بالظبط بالمناسبة واخيرا ياجماعة ياشباب
  ممتاز قوية رهيب خرافي تحفة ضخم كبيرة محترم جميل هايل عظيم خطير طازة سريع بسرعة شوية كتير نسبة قرشين فلوس حلال ياباشا
  ahe aho gamda helwa 7elwa gedan khalas ya3ni akid lessa delwa2ty tab elly 3ashan m3 ma3 feh fih 3ando 3andaha alf yarab
  nice good great strong finally already looks like seems rumor rumour forwarded someone anybody idea much worth
  ورا جنب قدام جوه بين حاجة حتة زي مين اللى
  masr misr egypt egyptian board net total cash year period price per each for by holding group
  ya gama3a gma3a shabab regala el al il lel fe fi fy men mn 3an howa heya hwa da dah di de dol keda ba2a bas kaman awy gamed
  7ad ye3raf 3aref sme3t seme3t en enn bey2olo khabar akhbar 3agel mabrook bgd begad sa7 sa7i7 wala walla 3amla 3amalet hate3mel 3aleh 3aleha we w b be
`;

/** Greetings, hearsay, exclamations and function words: what a message contains without claiming it. */
export const CHATTER_PHRASES = [
  WORDS.trim().split(/\s+/).join('|'),
  'ما|إن شاء الله',
  'بسم|بإذن الله',
  'ألف مبروك',
  'لو سمحت|سمحتم|سمحتوا',
  'مش عارف|عارفة|فاهم|متأكد|مصدق|توصية|نصيحة|كده|هبيع|طبيعي',
  'ليست|ليس توصية|نصيحة',
  'ولا|أم|أو لأ|لا|إيه|إشاعة|لسه',
  'قبل الخبر|الناس|الكل|الإيقاف|فوات-الأوان',
  'or not',
  'not sure|advice|financial-advice|investment-advice',
];
