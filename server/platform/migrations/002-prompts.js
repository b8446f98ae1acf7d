import { randomUUID } from 'node:crypto';

const TEXT_PROMPTS = [
  ['What are you working on today?', 'إيه الشغل اللي معاك النهارده؟'],
  ['What should a first-timer order here?', 'اللي أول مرة ييجي هنا يطلب إيه؟'],
  ['What is playing in your headphones?', 'إيه اللي شغّال في سماعاتك؟'],
  ['Tea or coffee? Defend your side.', 'شاي ولا قهوة؟ وليه؟'],
  ['Where is the best koshary you have ever had?', 'أحلى كشري أكلته كان فين؟'],
  ['What could you teach someone here in five minutes?', 'إيه اللي ممكن تعلّمه لحد هنا في خمس دقايق؟'],
  ['What do you need a hand with right now?', 'إيه الحاجة اللي محتاجة مساعدة عندك دلوقتي؟'],
  ['Which film line do you quote the most?', 'إيه أكتر إفيه على لسانك؟'],
  ['Which book do you keep recommending?', 'إيه الكتاب اللي بترشّحه لكل الناس؟'],
  ['Describe your day in three words.', 'يومك في تلات كلمات؟'],
  ['What small thing made you smile today?', 'إيه الحاجة الصغيرة اللي فرّحتك النهارده؟'],
  ['Sea, desert or Nile for a free weekend?', 'ويك إند فاضي: بحر ولا صحرا ولا نيل؟'],
  ['What are you putting off by sitting here?', 'إيه اللي متأجّل بسبب القعدة دي؟'],
  ['Which street is the best one for a walk?', 'إيه أحلى شارع للتمشية؟'],
  ['Backgammon, dominoes or chess? Anyone for a round?', 'طاولة ولا دومينو ولا شطرنج؟ حد يلعب دور؟'],
  ['Which song takes you straight back to school?', 'إيه الأغنية اللي بترجّعك أيام المدرسة؟'],
  ['What is the best advice that you ignored?', 'إيه أحسن نصيحة طنّشتها؟'],
  ['Foul or taameya?', 'فول ولا طعمية؟'],
  ['What did you want to be when you were ten?', 'كان حلمك تطلع إيه وإنت عندك عشر سنين؟'],
  ['Which series is worth losing sleep for?', 'إيه المسلسل اللي يستاهل السهر؟'],
  ['What is the last new thing that you learned?', 'إيه آخر حاجة جديدة اتعلمتها؟'],
  ['Which place in Egypt should everyone see once?', 'إيه المكان في مصر اللي لازم الكل يشوفه مرة؟'],
  ['What is your most useless talent?', 'إيه أكتر موهبة عندك ملهاش لازمة؟'],
  ['Name a dish that only tastes right at home.', 'إيه الأكلة اللي ما بتتاكلش غير في البيت؟'],
  ['If you ran this place, what would you add to the menu?', 'لو المكان ده بتاعك، تزوّد إيه على المنيو؟'],
  ['Early bird or night owl?', 'صحيان بدري ولا سهر للفجر؟'],
  ['What is your trick for surviving traffic?', 'إيه طريقتك عشان تستحمل الزحمة؟'],
  ['What could you talk about for an hour with no notes?', 'إيه الموضوع اللي تتكلم فيه ساعة من غير تحضير؟'],
  ['Which cartoon raised you?', 'إيه الكرتون اللي اتربّيت عليه؟'],
  ['What are you looking forward to this week?', 'إيه أحلى حاجة جاية الأسبوع ده؟'],
  ['Share a food opinion that gets you into arguments.', 'إيه رأيك في الأكل اللي دايمًا بيعمل خناقة؟'],
  ['What is the best thing you bought for under 100 pounds?', 'إيه أحسن حاجة اشتريتها بأقل من 100 جنيه؟'],
  ['Which proverb turned out to be true?', 'إيه المثل اللي طلع صح؟'],
  ['Umm Kulthum, Abdel Halim or Fairuz with this cup?', 'مع الكوباية دي: الست ولا حليم ولا فيروز؟'],
  ['Which hobby would you start if you had company?', 'إيه الهواية اللي تبدأها لو لقيت صحبة؟'],
  ['Ask the room anything.', 'عندك سؤال للقاعدين؟ ده وقته.'],
  ['Which smell means home to you?', 'إيه الريحة اللي بتفكّرك بالبيت؟'],
  ['Winter in Alexandria or winter in Aswan?', 'شتا إسكندرية ولا شتا أسوان؟'],
  ['What was your first job, and what did it teach you?', 'أول شغلانة ليك كانت إيه، وعلّمتك إيه؟'],
  ['Recommend a podcast for a long ride.', 'بودكاست حلو لمشوار طويل؟'],
  ['Which word in Egyptian Arabic can no one translate?', 'إيه الكلمة المصري اللي ملهاش ترجمة؟'],
  ['Tell us your worst joke.', 'إيه أبوخ نكتة عندك؟'],
  ['What did you finish lately that you are proud of?', 'إيه آخر حاجة خلّصتها وفرحت بيها؟'],
  ['Konafa or basbousa?', 'كنافة ولا بسبوسة؟'],
  ['What is worth a visit within ten minutes of here?', 'إيه اللي يستاهل الزيارة على بعد عشر دقايق من هنا؟'],
  ['Which match will you never forget watching?', 'إيه الماتش اللي عمرك ما هتنساه؟'],
  ['A whole day with no phone: what do you do?', 'يوم كامل من غير موبايل: تعمل فيه إيه؟'],
  ['What is the kindest thing a stranger has done for you?', 'إيه أجدع موقف من حد ما تعرفوش؟'],
];

const PHOTO_PROMPTS = [
  ['Show us your drink.', 'ورّينا مشروبك.'],
  ['Show us the page that you are on.', 'ورّينا الصفحة اللي قدامك.'],
  ['Photograph a detail here that nobody notices.', 'صورة لتفصيلة هنا محدش واخد باله منها.'],
  ['Doodle on a napkin and share it.', 'شخبطة على منديل، وورّينا.'],
  ['Share the last sky in your camera roll.', 'آخر صورة للسما على موبايلك؟'],
  ['Show us a cat that you met.', 'ورّينا قطة قابلتك.'],
  ['What is the oddest thing in your bag?', 'إيه أغرب حاجة في شنطتك؟'],
  ['Find something blue and show us.', 'صورة لأي حاجة زرقا حواليك.'],
  ['Share a meal that you still think about.', 'صورة لأكلة لسه على بالك.'],
  ['Share a photo from your favourite trip.', 'صورة من أحلى سفرية ليك.'],
  ['Show us something that you made.', 'ورّينا حاجة من صنع إيدك.'],
  ['Share a door or a balcony that you love.', 'صورة لباب أو بلكونة عجبوك.'],
];

const templates = (kind, pairs) => pairs.map(([en, ar]) => ({ id: randomUUID(), text_en: en, text_ar: ar, kind }));

export const addPrompts = (query) =>
  query
    .insertInto('prompt_templates')
    .values([...templates('text', TEXT_PROMPTS), ...templates('photo', PHOTO_PROMPTS)])
    .execute();
