"""The articles that every new fair starts with.

Each is `articles/<category>/<order>_<name>.md`, whose first line is the title as a heading.
"""

from importlib.resources import files
from uuid import UUID

from fairplanner.tips.models import TipArticle, TipCategory


def build_default_articles(fair_id: UUID) -> list[TipArticle]:
    articles = []
    for category in TipCategory:
        for article_file in files("fairplanner.tips").joinpath("articles", category).iterdir():
            heading, _, body = article_file.read_text(encoding="utf-8").partition("\n")
            articles.append(
                TipArticle(
                    fair_id=fair_id,
                    category=category,
                    title=heading.removeprefix("# "),
                    body_markdown=body.strip(),
                    order=int(article_file.name.partition("_")[0]),
                )
            )
    return articles
