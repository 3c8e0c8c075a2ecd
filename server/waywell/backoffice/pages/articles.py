"""Write, preview, publish, schedule and unpublish articles."""

from http import HTTPStatus

from apiflask import APIBlueprint
from flask import render_template, request
from flask.typing import ResponseReturnValue
from werkzeug.datastructures import FileStorage

from waywell.articles import editing
from waywell.articles.markdown import render_markdown
from waywell.articles.models import Article
from waywell.backoffice.access import allow_upload, get_moderator
from waywell.backoffice.article_form import ArticleForm
from waywell.backoffice.forms import redirect_with_confirmation, render_form_page
from waywell.backoffice.paging import build_cursor_page, get_cursor_query
from waywell.database import db
from waywell.media.models import Media
from waywell.media.service import MAX_PHOTO_BYTES, claim_upload, store_photo

blueprint = APIBlueprint("articles", __name__, url_prefix="/articles", enable_openapi=False)


@blueprint.get("")
def list_articles() -> ResponseReturnValue:
    page = build_cursor_page(*editing.list_all_articles(get_cursor_query()))
    return render_template("backoffice/articles/list.html", page=page)


@blueprint.route("/new", methods=["GET", "POST"])
@blueprint.route("/<id:article_id>", methods=["GET", "POST"])
@allow_upload(MAX_PHOTO_BYTES)
def edit_article(article_id: int | None = None) -> ResponseReturnValue:
    article = editing.get_article(article_id) if article_id else None
    form = ArticleForm.from_request(data=read_article_values(article))
    action = request.form.get("action")
    image = article.image if article else None
    if request.method == "POST":
        form.validate()
        with form.collect_errors():
            image = resolve_image(form, article)
            if not form.errors and action != "preview":
                saved_article = save_article(form.get_content(image), article, form.version.data)
                return redirect_with_confirmation(
                    apply_action(action, saved_article, form),
                    ".edit_article",
                    article_id=saved_article.id,
                )

    is_stale = form.error_status == HTTPStatus.CONFLICT
    if article and is_stale:
        # The page shows the saved text beside this one, so the next save may replace it.
        form.set_version(article.version)
    return render_form_page(
        "articles/editor.html",
        form,
        article=article,
        image=image,
        is_stale=is_stale,
        is_preview=action == "preview",
        render_markdown=render_markdown,
    )


def read_article_values(article: Article | None) -> dict[str, object]:
    if article is None or request.method == "POST":
        return {}
    field_names = ("title", "body", "image_description", "version")
    return {name: getattr(article, name) for name in field_names}


def resolve_image(form: ArticleForm, article: Article | None) -> Media | None:
    """The picture that `form` now has: a new upload, the saved one or an earlier upload."""
    image_id = form.image_id.data
    if isinstance(form.file.data, FileStorage) and form.file.data:
        image = store_photo(form.file.data.stream, get_moderator().id)
        # Committed, so that a form that is refused for another reason keeps its picture.
        db.session.commit()
        return image
    if image_id is None or form.image_id.errors or form.is_image_removed.data:
        return None
    if article and article.image_id == image_id:
        return article.image
    return claim_upload(image_id, get_moderator().id, field_name="file")


def save_article(
    content: editing.ArticleContent, article: Article | None, version: int | None
) -> Article:
    if article is None:
        return editing.create_article(content)
    return editing.update_article(article.id, content, version or 0)


def apply_action(action: str | None, article: Article, form: ArticleForm) -> str:
    """Return the confirmation to display."""
    match action:
        case "publish":
            editing.publish_article(article.id)
            return "Article published."
        case "schedule":
            editing.publish_article(article.id, form.get_scheduled_instant())
            return "Article scheduled."
        case "unpublish":
            editing.unpublish_article(article.id)
            return "Article unpublished. It is a draft again."
        case _:
            return "Article saved."
