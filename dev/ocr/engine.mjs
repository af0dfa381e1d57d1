// Bundled into public/ocr by buildEngine.mjs, because Metro cannot bundle the WebAssembly runtime.
import Ocr from '@gutenye/ocr-browser';
import { env } from 'onnxruntime-web';

// Runs inference in a worker, so the preview stays responsive.
env.wasm.proxy = true;

const getAssetUrl = (fileName) => new URL(fileName, import.meta.url).href;

export const ocr = await Ocr.create({
    models: {
        detectionPath: getAssetUrl('ch_PP-OCRv4_det_infer.onnx'),
        recognitionPath: getAssetUrl('ch_PP-OCRv4_rec_infer.onnx'),
        dictionaryPath: getAssetUrl('ppocr_keys_v1.txt'),
    },
});
