"""The articles that every new fair starts with.

Each is `articles/<audience>/<category>/<order>_<name>.md`, whose first line is the title as a
heading.
"""

from importlib.resources import files
from uuid import UUID

from fairplanner.catalog.audience import Audience
from fairplanner.tips.models import TipArticle, TipCategory
from fairplanner.tips.schemas import TipCreate


def read_default_articles(audience: Audience) -> list[TipCreate]:
    articles = []
    for directory in files("fairplanner.tips").joinpath("articles", audience).iterdir():
        for article_file in directory.iterdir():
            heading, _, body = article_file.read_text(encoding="utf-8").partition("\n")
            articles.append(
                TipCreate(
                    audience=audience,
                    category=TipCategory(directory.name),
                    title=heading.removeprefix("# "),
                    body_markdown=body.strip(),
                    order=int(article_file.name.partition("_")[0]),
                )
            )
    return articles


def build_default_articles(fair_id: UUID) -> list[TipArticle]:
    return [
        TipArticle(fair_id=fair_id, **article.model_dump(by_alias=False))
        for audience in (Audience.SEEKERS, Audience.RECRUITERS)
        for article in read_default_articles(audience)
    ]
