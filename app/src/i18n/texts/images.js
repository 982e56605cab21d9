import { LIMITS } from '../../../../protocol/limits.js';

const { imagesPerVisit } = LIMITS;

export default {
  th: {
    title: 'คลังภาพ',
    titleAdd: 'เพิ่มภาพ',
    titleEdit: 'ภาพอัลตราซาวด์',
    count: '{{held}} จาก {{most}} ภาพ',
    none: 'ยังไม่มีภาพ',
    noneAdvice: 'ถ่ายภาพจากจอเครื่องอัลตราซาวด์ หรือเลือกจากแกลเลอรี',
    camera: 'ถ่ายภาพ',
    gallery: 'แกลเลอรี',
    lowSpace: 'พื้นที่ว่างเหลือไม่ถึง 200 MB โปรดเพิ่มพื้นที่ก่อนถ่ายภาพ',
    state: {
      pending: 'รอส่ง',
      uploading: 'กำลังส่ง',
      uploaded: 'ส่งแล้ว',
      failed: 'ส่งไม่สำเร็จ',
    },
    cropAdvice: 'ลากที่มุมเพื่อครอบตัดภาพ',
    cropEdge: {
      left: 'ตัดขอบซ้าย',
      top: 'ตัดขอบบน',
      right: 'ตัดขอบขวา',
      bottom: 'ตัดขอบล่าง',
    },
    fullSize: 'ดูขนาดเต็ม',
    fit: 'ย่อให้พอดีจอ',
    notHere: 'ไฟล์ภาพยังไม่อยู่ในเครื่องนี้',
    notHereAdvice: 'เชื่อมต่ออินเทอร์เน็ตแล้วลองอีกครั้ง',
    delete: 'ลบภาพนี้',
    deleteQuestion: 'ลบภาพนี้หรือไม่',
    deleteText: 'ลบแล้วกู้คืนไม่ได้',
    deleteConfirm: 'ลบ',
    error: {
      not_a_picture: 'ไฟล์นี้ไม่ใช่ภาพ หรือไฟล์ไม่สมบูรณ์ โปรดเลือกภาพอื่น',
      picture_too_large: 'ภาพใหญ่เกินไป ใช้ได้ไม่เกิน 50 MB และ 65 ล้านพิกเซล',
      storage_full: 'พื้นที่ในเครื่องเต็ม จึงยังไม่ได้บันทึก โปรดเพิ่มพื้นที่ว่างแล้วลองอีกครั้ง',
      permission_denied:
        'แอปไม่ได้รับอนุญาตให้ใช้กล้อง โปรดอนุญาตในการตั้งค่าของเครื่อง หรือใช้แกลเลอรี',
      camera_unavailable: 'เปิดกล้องไม่ได้ โปรดลองอีกครั้ง หรือใช้แกลเลอรี',
      too_many_images: `การตรวจนี้มีครบ ${imagesPerVisit} ภาพแล้ว หากจะเพิ่ม โปรดลบบางภาพก่อน`,
      form_locked:
        'การตรวจนี้ส่งแล้ว หากต้องแก้ไขหรือลบภาพ โปรดให้หัวหน้าหน่วยเปิดแก้ไขแบบฟอร์ม',
      not_found: 'ภาพหรือการตรวจนี้ถูกลบไปแล้ว',
    },
  },
  en: {
    title: 'Images',
    titleAdd: 'Add an image',
    titleEdit: 'Image',
    count: '{{held}} of {{most}} images',
    none: 'No images yet',
    noneAdvice: 'Photograph the ultrasound screen, or pick from the gallery.',
    camera: 'Camera',
    gallery: 'Gallery',
    lowSpace: 'Under 200 MB is free. Make room before you add images.',
    state: {
      pending: 'Pending',
      uploading: 'Uploading',
      uploaded: 'Uploaded',
      failed: 'Failed',
    },
    cropAdvice: 'Drag the corners to crop.',
    cropEdge: {
      left: 'Cut from the left',
      top: 'Cut from the top',
      right: 'Cut from the right',
      bottom: 'Cut from the bottom',
    },
    fullSize: 'View full size',
    fit: 'Fit to the screen',
    notHere: 'The file is not on this phone yet',
    notHereAdvice: 'Connect to the internet and try again.',
    delete: 'Delete this image',
    deleteQuestion: 'Delete this image?',
    deleteText: 'This cannot be undone.',
    deleteConfirm: 'Delete',
    error: {
      not_a_picture:
        'This file is not a picture, or it is cut off. Pick another.',
      picture_too_large:
        'This picture is too large. The limits are 50 MB and 65 megapixels.',
      storage_full:
        'The phone is full, so nothing was saved. Free some space and try again.',
      permission_denied:
        'The app may not use the camera. Allow it in the phone’s settings, or use the gallery.',
      camera_unavailable:
        'The camera did not open. Try again, or use the gallery.',
      too_many_images: `This visit has its ${imagesPerVisit} images. Delete one to add another.`,
      form_locked:
        'This visit was submitted. To change or delete the image, a supervisor must reopen the form.',
      not_found: 'This image or its visit was deleted.',
    },
  },
};
