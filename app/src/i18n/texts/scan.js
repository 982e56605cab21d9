export default {
  th: {
    title: 'สแกน QR',
    hint: 'เล็งกล้องไปที่ QR บนแบบฟอร์ม',
    typeHint: 'พิมพ์รหัสที่อยู่บนแบบฟอร์ม',
    typeId: 'พิมพ์รหัสแทน',
    useCamera: 'ใช้กล้อง',
    find: 'ค้นหาผู้เข้าร่วม',
    notParticipant: 'ไม่ใช่ QR ของผู้เข้าร่วม',
    unknownTitle: 'ไม่พบรหัส {{id}} ในเครื่องนี้',
    unknownText: 'หากลงทะเบียนไว้ในเครื่องอื่นแล้ว จะพบได้หลังซิงก์ข้อมูล',
    register: 'ลงทะเบียนใหม่ด้วยรหัสนี้',
    camera: {
      denied: 'แอปไม่ได้รับอนุญาตให้ใช้กล้อง โปรดพิมพ์รหัส หรืออนุญาตในการตั้งค่าของเครื่อง',
      failed: 'เปิดกล้องไม่ได้ โปรดพิมพ์รหัสแทน',
    },
  },
  en: {
    title: 'Scan QR',
    hint: 'Point at the code on the form',
    typeHint: 'Type the ID on the form',
    typeId: 'Type the ID instead',
    useCamera: 'Use the camera',
    find: 'Find participant',
    notParticipant: 'Not a participant QR code',
    unknownTitle: '{{id}} is not on this phone',
    unknownText: 'Someone registered on another phone appears after a sync.',
    register: 'Register new with this ID',
    camera: {
      denied:
        'The app may not use the camera. Type the ID, or allow it in the phone’s settings.',
      failed: 'The camera did not start. Type the ID instead.',
    },
  },
};
