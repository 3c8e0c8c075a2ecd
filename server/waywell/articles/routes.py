from apiflask import APIBlueprint

from waywell.articles import service
from waywell.articles.schemas import ArticleDetail, ArticlePage
from waywell.pagination import PageQuery

blueprint = APIBlueprint("articles", __name__)


@blueprint.get("/articles")
@blueprint.input(PageQuery, location="query", arg_name="query")
@blueprint.output(ArticlePage)
@blueprint.doc(operation_id="listArticles")
def list_articles(query: PageQuery) -> ArticlePage:
    return service.list_articles(query)


@blueprint.get("/articles/<id:article_id>")
@blueprint.output(ArticleDetail)
@blueprint.doc(operation_id="getArticle")
def get_article(article_id: int) -> ArticleDetail:
    return service.get_article_detail(article_id)
