import datetime

from pydantic import Field

from maksab.schemas import ApiModel


class Usage(ApiModel):
    date: datetime.date = Field(description="Today's date in the business's country.")
    questions: int
    scans: int
