export default {
  'signIn.about': [
    'สำหรับบุคลากรของโครงการคัดกรองมะเร็งท่อน้ำดี',
    'For staff of the bile duct cancer screening program',
  ],
  'signIn.code': ['รหัสยืนยัน (เฉพาะผู้ดูแลโครงการ)', 'Code (administrators only)'],
  'signIn.refused': [
    'โปรดตรวจอีเมลและรหัสผ่าน',
    'Check the e-mail address and password.',
  ],
  'signIn.apply': ['ยังไม่มีบัญชี? สมัครใช้งาน', 'No account yet? Apply'],
  'signIn.forgot': [
    'ลืมรหัสผ่าน? ขอลิงก์ตั้งรหัสผ่านใหม่จากผู้ดูแลโครงการ',
    'Forgot your password? Ask the program’s administrator for a reset link.',
  ],
  'apply.title': ['สมัครใช้งาน', 'Apply for an account'],
  'apply.again': ['สมัครอีกครั้ง', 'Apply again'],
  'apply.about': [
    'เฉพาะเจ้าหน้าที่ของโครงการ ผู้ดูแลจะตรวจเอกสารก่อนเปิดให้ใช้แอป',
    'For the program’s officers only. An administrator checks your documents before you can use the app.',
  ],
  'apply.noSites': [
    'ยังไม่มีหน่วยบริการในระบบ โปรดแจ้งผู้ดูแลโครงการ',
    'No site has been added yet. Tell the program’s administrator.',
  ],
  'apply.step1': ['เลือกหน่วยบริการของคุณก่อน', 'First, choose your site'],
  'apply.otherSite': ['เลือกหน่วยอื่น', 'Choose another site'],
  'apply.you': ['ข้อมูลผู้สมัคร', 'About you'],
  'apply.account': ['บัญชี', 'Your account'],
  'apply.proof': ['หลักฐานการเป็นเจ้าหน้าที่', 'Proof that you are on the staff'],
  'apply.send': ['ส่งใบสมัคร', 'Send application'],
  'apply.signIn': [
    'สมัครแล้ว? เข้าสู่ระบบเพื่อดูผล',
    'Already applied? Sign in to see the decision',
  ],
  'apply.refused': [
    'ยังไม่ได้ส่งใบสมัคร โปรดแก้ไขช่องที่มีข้อความสีแดง แล้วพิมพ์รหัสผ่านและเลือกเอกสารอีกครั้ง',
    'Your application was not sent. Correct the marked fields, then type the password and choose the documents again.',
  ],
  'apply.refusedAgain': [
    'ยังไม่ได้ส่งใบสมัคร โปรดแก้ไขช่องที่มีข้อความสีแดง แล้วเลือกเอกสารอีกครั้ง',
    'Your application was not sent. Correct the marked fields, then choose the documents again.',
  ],
  'hint.site': [
    'หากไม่พบหน่วยบริการของคุณ ลองพิมพ์เพียงบางส่วนของชื่อ หรือแจ้งผู้ดูแลโครงการ',
    'If your site is missing, try a part of its name, or tell the program’s administrator.',
  ],
  'hint.password': [
    'อย่างน้อย {shortestPassword} ตัวอักษร ใช้หลายคำต่อกันได้',
    'At least {shortestPassword} characters. A few words work well.',
  ],
  'hint.documents': [
    'เช่น บัตรเจ้าหน้าที่หรือใบอนุญาต 1 ถึง {documents} ไฟล์ (เลือกพร้อมกัน) เป็น PDF, JPEG หรือ PNG ไฟล์ละไม่เกิน {documentMegabytes} MB',
    'Such as a staff card or licence. Choose 1 to {documents} files together: PDF, JPEG or PNG, up to {documentMegabytes} MB each.',
  ],
  'applied.title': ['ได้รับใบสมัครแล้ว', 'Application received'],
  'applied.next': [
    'ผู้ดูแลโครงการจะตรวจเอกสารของคุณ ระบบไม่ส่งอีเมล โปรดเข้าสู่ระบบที่นี่เพื่อดูผล',
    'An administrator will check your documents. No e-mail is sent, so sign in here to see the decision.',
  ],
  'applied.existing': [
    'หากอีเมลนี้มีบัญชีอยู่แล้ว บัญชีเดิมจะไม่เปลี่ยนและใบสมัครนี้จะไม่ถูกเก็บ โปรดใช้รหัสผ่านเดิม หรือติดต่อผู้ดูแลโครงการหากเข้าไม่ได้',
    'If this address already had an account, nothing was changed or kept. Use your earlier password, or ask the administrator if you cannot sign in.',
  ],
  'application.title': ['ใบสมัครของฉัน', 'My application'],
  'application.of': ['ใบสมัคร {time}', 'Application of {time}'],
  'application.pending': [
    'ผู้ดูแลโครงการยังไม่ได้พิจารณา โปรดกลับมาดูภายหลัง',
    'No decision yet. Look here again later.',
  ],
  'application.approved': [
    'เข้าสู่ระบบในแอปด้วยอีเมลและรหัสผ่านนี้ได้เลย',
    'You can sign in to the app with this e-mail address and password.',
  ],
  'application.rejected': [
    'คุณสมัครอีกครั้งพร้อมเอกสารใหม่ได้',
    'You can apply again with new documents.',
  ],
  'application.withdrawn': [
    'งานที่ยังไม่ส่งยังอยู่ในโทรศัพท์ เพื่อนร่วมหน่วยเข้าสู่ระบบบนเครื่องนั้นเพื่อส่งแทนได้',
    'Unsent work is still on your phone. A colleague of your site can sign in on it and upload it.',
  ],
  'password.title': ['เปลี่ยนรหัสผ่าน', 'Change password'],
  'password.save': ['บันทึกรหัสผ่าน', 'Save password'],
  'password.phones': [
    'โทรศัพท์ทุกเครื่องของคุณจะต้องเข้าสู่ระบบใหม่ งานที่ยังไม่ส่งจะไม่หาย',
    'Each of your phones will have to sign in again. Unsent work stays on them.',
  ],
  'link.reset': ['ตั้งรหัสผ่านใหม่', 'Set a new password'],
  'link.administrator': ['ตั้งค่าบัญชีผู้ดูแลโครงการ', 'Set up an administrator'],
  'link.scan': [
    'สแกนด้วยแอปยืนยันตัวตน (TOTP) หรือพิมพ์คีย์ด้านล่างลงในแอป',
    'Scan this with an authenticator (TOTP) app, or type the key below into it.',
  ],
  'link.picture': [
    'คิวอาร์โค้ดสำหรับแอปยืนยันตัวตน',
    'QR code for the authenticator app',
  ],
  'problem.email.invalid': [
    'พิมพ์อีเมลในรูปแบบ name@example.org',
    'Type an address like name@example.org.',
  ],
  'problem.password_short': [
    'ต้องมีอย่างน้อย {shortestPassword} ตัวอักษร',
    'Use at least {shortestPassword} characters.',
  ],
  'problem.password_guessable': [
    'เดาง่ายเกินไป อย่าใช้ตัวเลขล้วน ตัวอักษรซ้ำ หรืออีเมลของคุณ',
    'Too easy to guess. Do not use only digits, repeated characters or your address.',
  ],
  'problem.password_differs': [
    'รหัสผ่านทั้งสองช่องไม่ตรงกัน',
    'The two passwords differ.',
  ],
  'problem.password_wrong': [
    'รหัสผ่านปัจจุบันไม่ถูกต้อง',
    'This is not your current password.',
  ],
  'problem.code_wrong': [
    'รหัสไม่ถูกต้อง โปรดใช้รหัสล่าสุดและตรวจเวลาของโทรศัพท์',
    'This code is wrong. Use the newest one, and check the phone’s clock.',
  ],
  'problem.documents_none': [
    'โปรดแนบเอกสารอย่างน้อย 1 ไฟล์',
    'Attach at least one document.',
  ],
  'problem.documents_many': [
    'แนบได้ไม่เกิน {documents} ไฟล์',
    'Attach {documents} documents at most.',
  ],
  'problem.document_large': [
    '{name} ใหญ่กว่า {documentMegabytes} MB',
    '{name} is larger than {documentMegabytes} MB.',
  ],
  'problem.document_type': [
    '{name} ไม่ใช่ไฟล์ PDF, JPEG หรือ PNG',
    '{name} is not a PDF, JPEG or PNG file.',
  ],
  'done.applied': ['ส่งใบสมัครแล้ว', 'Your application was sent.'],
  'done.signed_out': ['ออกจากระบบแล้ว', 'You are signed out.'],
  'done.session_ended': [
    'การเข้าสู่ระบบสิ้นสุดแล้ว โปรดเข้าสู่ระบบอีกครั้ง',
    'Your session has ended. Sign in again.',
  ],
  'done.password_changed': ['เปลี่ยนรหัสผ่านแล้ว', 'Your password was changed.'],
  'done.password_reset': [
    'ตั้งรหัสผ่านใหม่แล้ว ใช้เข้าสู่ระบบที่นี่หรือในแอปได้เลย',
    'Your password is set. Sign in with it here or in the app.',
  ],
  'done.administrator_set_up': [
    'ตั้งค่าเสร็จแล้ว โปรดรอรหัสยืนยันชุดถัดไปแล้วเข้าสู่ระบบ',
    'You are set up. Wait for the next code, then sign in.',
  ],
};
