const video = document.querySelector('video');
const hls = new window.Hls();
hls.loadSource(`/site/media/${video.dataset.playlist}.m3u8`);
hls.attachMedia(video);
