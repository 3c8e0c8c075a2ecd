/* Photos and the preview of an article. */

.photo-grid {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(min(100%, 14rem), 1fr));
  gap: 24px 16px;
}

.photo-grid .row {
  margin-top: auto;
}

.photo {
  width: 100%;
  aspect-ratio: 3 / 2;
  border-radius: 8px;
  background: var(--muted);
  object-fit: cover;
}

.photo--whole {
  max-height: 32rem;
  aspect-ratio: auto;
  object-fit: contain;
}

.article-title {
  font-size: 1.625rem;
  font-weight: 700;
}

@media (width < 17.5rem) {
  .article-title {
    font-size: 1.25rem;
  }
}
