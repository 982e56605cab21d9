export default {
  th: {
    title: 'ตั้งค่า',
    role: { officer: 'เจ้าหน้าที่', supervisor: 'หัวหน้าหน่วย' },
    site: 'หน่วยบริการ',
    signedInUntil: 'ใช้ออฟไลน์ได้ถึง',
    language: 'ภาษา · Language',
    changePin: 'เปลี่ยน PIN',
    currentPin: 'ใส่ PIN ปัจจุบัน',
    pinChanged: 'เปลี่ยน PIN แล้ว',
    storage: 'พื้นที่จัดเก็บ',
    storageUnknown: 'อ่านขนาดพื้นที่ไม่ได้ โปรดเปิดหน้านี้อีกครั้ง',
    bytes: {
      records: 'ข้อมูล',
      images: 'ภาพ',
      used: 'ใช้ไปทั้งหมด',
      free: 'พื้นที่ว่างในเครื่อง',
    },
    signOut: 'ออกจากระบบ',
    signOutTitle: 'ออกจากระบบหรือไม่',
    signOutWipes:
      'ข้อมูลและภาพจะถูกลบจากเครื่องนี้ แต่ยังอยู่บนเซิร์ฟเวอร์ การเข้าสู่ระบบครั้งต่อไปต้องใช้อินเทอร์เน็ต',
    signOutLoses:
      'การออกจากระบบจะลบงานที่ยังไม่ได้ส่งและกู้คืนไม่ได้ หากต้องการเก็บไว้ ให้กดยกเลิกแล้วส่งข้อมูลก่อน',
    signOutAnyway: 'ลบงานและออกจากระบบ',
  },
  en: {
    title: 'Settings',
    role: { officer: 'Officer', supervisor: 'Supervisor' },
    site: 'Site',
    signedInUntil: 'Works offline until',
    language: 'Language · ภาษา',
    changePin: 'Change PIN',
    currentPin: 'Enter your current PIN',
    pinChanged: 'PIN changed',
    storage: 'Storage',
    storageUnknown:
      'The storage could not be measured. Open this screen again.',
    bytes: {
      records: 'Records',
      images: 'Images',
      used: 'Used in all',
      free: 'Free on the phone',
    },
    signOut: 'Sign out',
    signOutTitle: 'Sign out?',
    signOutWipes:
      'Records and images are removed from this phone and stay on the server. You need the internet to sign in again.',
    signOutLoses:
      'Signing out deletes unsent work for good. To keep it, cancel and upload first.',
    signOutAnyway: 'Delete the work and sign out',
  },
};
