export function openCameraStream(): Promise<MediaStream> {
  return navigator.mediaDevices.getUserMedia({
    video: { facingMode: 'environment', height: { ideal: 1080 } },
  });
}

export function closeCameraStream(stream: MediaStream): void {
  stream.getTracks().forEach(track => track.stop());
}
