/** Every way that a visitor's request is refused: its code, then HTTP status, English and Egyptian Arabic. */
export const REFUSALS = {
  invalid_input: [400, 'Something in that request is not valid.', 'في حاجة في الطلب ده مش مظبوطة.'],
  invalid_field: [400, '“{field}” is missing or not valid.', '«{field}» ناقص أو مش مظبوط.'],
  text_empty: [400, 'Write something first.', 'لسه مفيش كلام مكتوب.'],
  text_too_long: [400, 'That is too long. The limit is {max} characters.', 'الكلام طويل. أقصى عدد حروف {max}.'],
  file_unusable: [400, '{cause}', '{cause}'],
  too_large: [413, 'That request is too large.', 'الطلب ده حجمه كبير زيادة.'],
  too_often: [429, 'That is too many in a short time. Try again soon.', 'كده كتير في وقت قصير. نجرّب كمان شوية.'],
  not_found: [404, 'That is not here any more.', 'الحاجة دي مش موجودة خلاص.'],
  not_allowed: [403, 'You are not allowed to do that.', 'ده مش مسموح بيه لحسابك.'],
  unavailable: [503, 'Hena is having trouble. Try again in a moment.', 'في مشكلة عندنا. نجرّب كمان لحظة.'],
  server_fault: [500, 'Something went wrong on our side. Try again.', 'حصلت غلطة عندنا. نجرّب تاني.'],

  email_invalid: [400, 'That does not look like an email address.', 'ده مش شكل إيميل مظبوط.'],
  email_refused: [
    400,
    'Mail to that address was turned away. Check its spelling.',
    'الإيميل ده رفض الرسالة. يمكن في غلطة في كتابته.',
  ],
  link_invalid: [
    410,
    'That link was used or has expired. Ask for a new one.',
    'اللينك ده اتستخدم أو وقته خلص. محتاجين واحد جديد.',
  ],
  signed_out: [401, 'Please sign in again.', 'محتاجين تسجيل الدخول تاني.'],
  profile_needed: [403, 'Finish setting up your account first.', 'لازم بيانات الحساب تكمل الأول.'],
  profile_exists: [409, 'Your name and birth year are already set.', 'اسمك وسنة ميلادك متسجلين خلاص.'],
  birth_year_invalid: [400, 'Type your birth year as four digits, like 1998.', 'سنة الميلاد أربع أرقام، زي 1998.'],
  terms_needed: [
    400,
    'Confirm that you are 18 or older and accept the terms.',
    'محتاجين تأكيد إن سنّك 18 أو أكتر، وموافقتك على الشروط.',
  ],
  field_fixed: [400, 'Name, birth year and gender cannot be changed.', 'الاسم وسنة الميلاد والنوع ما بيتغيروش.'],
  under_age: [403, 'Hena is only for people aged 18 or older.', '«هنا» للي سنّهم 18 أو أكتر بس.'],
  suspended: [403, 'This account has been suspended.', 'الحساب ده متوقف.'],
  account_deleted: [
    403,
    'This account is being erased. You can start a new one tomorrow.',
    'الحساب ده بيتمسح. ينفع يتعمل حساب جديد بكرة.',
  ],

  not_present: [403, 'This wall is only for people who are there now.', 'الحيطة دي للموجودين في المكان دلوقتي بس.'],
  location_mocked: [
    403,
    'Your phone reports a fake location. Turn off mock locations.',
    'موبايلك بيبعت مكان مزيّف. لازم المواقع الوهمية تتقفل.',
  ],
  location_jumped: [
    403,
    'Your location moved faster than anyone can travel. Try again soon.',
    'مكانك اتغيّر أسرع من أي سفر. نجرّب كمان شوية.',
  ],

  photo_missing: [400, 'Choose a photo to send.', 'لسه مفيش صورة.'],
  photo_unreadable: [
    400,
    'That file is not a JPEG, PNG, WebP or GIF picture.',
    'الملف ده مش صورة JPEG أو PNG أو WebP أو GIF.',
  ],
  photo_too_large: [413, 'That photo is over 8 MB.', 'الصورة دي أكبر من 8 ميجا.'],
  photo_too_many_pixels: [413, 'That photo is over {max} megapixels.', 'الصورة دي أكبر من {max} ميجابكسل.'],
  photo_unusable: [400, 'That photo is no longer available. Add it again.', 'الصورة دي مبقتش متاحة. لازم تتضاف تاني.'],
  post_empty: [400, 'Write something or add a photo.', 'البوست محتاج كلام أو صورة.'],
  post_limit: [429, 'You can pin 20 posts an hour here. Try again later.', 'آخرك 20 بوست في الساعة هنا. نكمّل بعدين.'],
  comments_full: [409, 'This post has reached 500 comments.', 'البوست ده وصل 500 تعليق.'],
  reply_too_deep: [
    400,
    'Replies go under a comment, not under another reply.',
    'الرد بيبقى على تعليق، مش على رد تاني.',
  ],

  report_closed: [409, 'Another moderator has already decided this report.', 'مشرف تاني خلّص البلاغ ده.'],
  own_target: [400, 'You cannot do that to yourself.', 'ده مينفعش مع حسابك.'],
  person_unavailable: [404, 'This person is not around any more.', 'الشخص ده مبقاش موجود.'],
  first_message_rule: [
    422,
    'A man can write to a woman first only if they follow each other, have matched, or she has super liked him.',
    'الراجل يقدر يبدأ الكلام مع ست بس لو بيتابعوا بعض، أو بينهم ماتش، أو هي عملت له سوبر لايك.',
  ],
  opener_pending: [409, 'A line is already waiting between you two.', 'في جملة مستنية رد بينكم.'],
  opener_declined: [
    409,
    'You passed on their line. You can write once its time is up.',
    'الجملة دي اترفضت من عندك. الكتابة هتتفتح لما وقتها يخلص.',
  ],
  opener_answered: [409, 'That line has already been answered.', 'الجملة دي اترد عليها خلاص.'],
  opener_lapsed: [410, 'The 30 minutes to answer have passed.', 'النص ساعة بتاعة الرد خلصت.'],
  opener_unanswered: [
    429,
    'Two of your lines to this person went unanswered today. Give them space.',
    'جملتين منك للشخص ده النهارده عدّوا من غير رد. نسيب له مساحته.',
  ],
  opener_limit: [429, 'You can send 10 lines an hour. Try again later.', 'آخرك 10 جُمل في الساعة. نكمّل بعدين.'],
  chat_active: [409, 'You two already have a chat open.', 'في شات مفتوح بينكم فعلًا.'],
  chat_gone: [404, 'This chat has ended.', 'الشات ده خلص.'],
  super_like_spent: [
    409,
    'You have used this week’s super like. The next one comes in {wait}.',
    'سوبر لايك الأسبوع ده خلص. الجاي بعد {wait}.',
  ],
};

/** The sentence for a refusal code in 'en' or 'ar', with `{name}` filled from `values`. */
export function refusalMessage(code, language, values = {}) {
  const [, english, arabic] = REFUSALS[code];
  return (language === 'ar' ? arabic : english).replace(/\{(\w+)\}/g, (_, name) => values[name]);
}
